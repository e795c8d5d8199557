import {useTranslation} from 'react-i18next';

import {USER_REPORT_REASONS} from '../../../components/safety/reportReasons';
import IconButton from '../../../components/ui/IconButton';
import OptionSheet from '../../../components/ui/OptionSheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {ReportReason} from '../../../services/api/generated/types.gen';

const REASONS: ReportReason[] = [...USER_REPORT_REASONS, 'flagged_term'];

type Props = {value?: ReportReason; onChange: (reason?: ReportReason) => void};

const ReasonFilterButton = ({value, onChange}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <IconButton
        icon="list-filter"
        color={value ? 'accent' : 'text'}
        label={t('common.filter')}
        onPress={sheet.open}
      />
      <OptionSheet<ReportReason | undefined>
        visible={sheet.isOpen}
        title={t('moderation.queue.filterTitle')}
        options={[
          {value: undefined, label: t('common.all')},
          ...REASONS.map(reason => ({
            value: reason,
            label: t(`safety.reasons.${reason}`),
          })),
        ]}
        value={value}
        onChange={onChange}
        onClose={sheet.close}
      />
    </>
  );
};

export default ReasonFilterButton;
