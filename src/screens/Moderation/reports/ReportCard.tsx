import {useTranslation} from 'react-i18next';

import SnapshotCard from '../../../components/safety/SnapshotCard';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import type {
  ReportEvidence,
  TargetType,
} from '../../../services/api/generated/types.gen';
import {formatDate} from '../../../utils/dates';
import EvidenceSection from './EvidenceSection';
import ReasonTag from './ReasonTag';

type Props = {
  report: ReportEvidence;
  targetType: TargetType;
  showEvidence: boolean;
};

const ReportCard = ({report, targetType, showEvidence}: Props) => {
  const {t} = useTranslation();
  const isProfile = targetType === 'user';
  const noteKind = report.reason === 'flagged_term' ? 'matchedTerms' : 'note';
  const contextKind = isProfile ? 'writtenToReporter' : 'context';

  return (
    <Card gap="md">
      <Row wrap gap="xs" justify="space-between">
        <ReasonTag reason={report.reason} />
        <AppText variant="secondary" color="textSecondary">
          {formatDate(report.createdAt, 'dateTime')}
        </AppText>
      </Row>
      {report.note ? (
        <EvidenceSection title={t(`moderation.group.${noteKind}`)}>
          <AppText variant="quotation">{report.note}</AppText>
        </EvidenceSection>
      ) : null}
      {showEvidence && report.context.length > 0 && (
        <EvidenceSection title={t(`moderation.group.${contextKind}`)}>
          {report.context.map(snapshot => (
            <SnapshotCard key={snapshot.id} showTime snapshot={snapshot} />
          ))}
        </EvidenceSection>
      )}
      {showEvidence && (
        <EvidenceSection isTarget title={t('moderation.group.target')}>
          <SnapshotCard showTime={!isProfile} snapshot={report.snapshot} />
        </EvidenceSection>
      )}
    </Card>
  );
};

export default ReportCard;
