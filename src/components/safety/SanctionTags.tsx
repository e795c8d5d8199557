import {useTranslation} from 'react-i18next';

import type {SanctionSummary} from '../../services/api/generated/types.gen';
import {formatDate} from '../../utils/dates';
import Row from '../ui/Row';
import Tag from '../ui/Tag';

const APPEAL_STYLES = {
  open: {tone: 'warning', icon: 'hourglass'},
  accepted: {tone: 'success', icon: 'check'},
  rejected: {tone: 'neutral', icon: 'x'},
} as const;

type Props = {sanction: SanctionSummary};

const SanctionTags = ({sanction}: Props) => {
  const {t} = useTranslation();
  const {appealState, reversedAt, suspendedUntil} = sanction;

  if (!appealState && !reversedAt && !suspendedUntil) {
    return null;
  }

  return (
    <Row wrap gap="xs">
      {suspendedUntil && !reversedAt && (
        <Tag
          icon="clock"
          label={t('safety.sanctions.endDate', {
            date: formatDate(suspendedUntil, 'dateTime'),
          })}
        />
      )}
      {reversedAt && (
        <Tag
          tone="success"
          icon="undo-2"
          label={t('safety.sanctions.reversed')}
        />
      )}
      {appealState && (
        <Tag
          {...APPEAL_STYLES[appealState]}
          label={t(`safety.appeal.states.${appealState}`)}
        />
      )}
    </Row>
  );
};

export default SanctionTags;
