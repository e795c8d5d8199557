import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import SnapshotCard from '../../../components/safety/SnapshotCard';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import Row from '../../../components/ui/Row';
import type {
  ReportEvidence,
  TargetType,
} from '../../../services/api/generated/types.gen';
import {formatDate} from '../../../utils/dates';
import ReasonTag from './ReasonTag';

type SectionProps = PropsWithChildren<{title: string; isTarget?: boolean}>;

const Section = ({title, isTarget, children}: SectionProps) => (
  <Column gap="xs">
    <AppText
      role="heading"
      variant="captionStrong"
      color={isTarget ? 'error' : 'textSecondary'}>
      {title}
    </AppText>
    {children}
  </Column>
);

type Props = {report: ReportEvidence; targetType: TargetType};

const ReportCard = ({report, targetType}: Props) => {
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
        <Section title={t(`moderation.group.${noteKind}`)}>
          <AppText variant="quotation">{report.note}</AppText>
        </Section>
      ) : null}
      {report.context.length > 0 && (
        <Section title={t(`moderation.group.${contextKind}`)}>
          {report.context.map(snapshot => (
            <SnapshotCard key={snapshot.id} showTime snapshot={snapshot} />
          ))}
        </Section>
      )}
      <Section isTarget title={t('moderation.group.target')}>
        <SnapshotCard showTime={!isProfile} snapshot={report.snapshot} />
      </Section>
    </Card>
  );
};

export default ReportCard;
