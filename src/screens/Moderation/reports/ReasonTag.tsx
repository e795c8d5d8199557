import {useTranslation} from 'react-i18next';

import Tag from '../../../components/ui/Tag';
import type {ReportReason} from '../../../services/api/generated/types.gen';

const MINOR_REASONS: ReportReason[] = ['spam', 'other', 'flagged_term'];

type Props = {reason: ReportReason};

const ReasonTag = ({reason}: Props) => {
  const {t} = useTranslation();

  return (
    <Tag
      icon={reason === 'flagged_term' ? 'triangle-alert' : 'flag'}
      tone={MINOR_REASONS.includes(reason) ? 'warning' : 'error'}
      label={t(`safety.reasons.${reason}`)}
    />
  );
};

export default ReasonTag;
