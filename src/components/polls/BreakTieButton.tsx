import {useTranslation} from 'react-i18next';

import {useDisclosure} from '../../hooks/useDisclosure';
import {useBreakTie} from '../../hooks/usePolls';
import type {Poll} from '../../services/api/generated/types.gen';
import {formatPollChoice} from '../../utils/polls';
import Button from '../ui/Button';
import OptionSheet from '../ui/OptionSheet';

type Props = {poll: Poll};

const BreakTieButton = ({poll}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const tieBreak = useBreakTie(poll.id);
  const options = poll.options
    .filter(option => poll.tiedOptionIds.includes(option.id))
    .map(option => ({
      value: option.id,
      label: formatPollChoice(option),
      description: option.book?.publisher ?? undefined,
    }));

  return (
    <>
      <Button
        size="small"
        icon="crown"
        label={t('polls.breakTie')}
        loading={tieBreak.isPending}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('polls.breakTie')}
        options={options}
        value={undefined}
        visible={sheet.isOpen}
        onChange={optionId => tieBreak.mutate(optionId)}
        onClose={sheet.close}
      />
    </>
  );
};

export default BreakTieButton;
