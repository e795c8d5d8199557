import {useTranslation} from 'react-i18next';

import {useDisclosure} from '../../hooks/useDisclosure';
import {useNominateOption} from '../../hooks/usePolls';
import type {Poll} from '../../services/api/generated/types.gen';
import {buildOptionRequest} from '../../utils/polls';
import Button from '../ui/Button';
import PollChoiceSheet from './PollChoiceSheet';

type Props = {poll: Poll};

const NominateButton = ({poll}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const nomination = useNominateOption(poll.id);

  return (
    <>
      <Button
        size="small"
        variant="tonal"
        icon="plus"
        label={t('polls.nominate')}
        loading={nomination.isPending}
        onPress={sheet.open}
      />
      <PollChoiceSheet
        kind={poll.kind}
        visible={sheet.isOpen}
        onClose={sheet.close}
        onSelect={choice => nomination.mutate(buildOptionRequest(choice))}
      />
    </>
  );
};

export default NominateButton;
