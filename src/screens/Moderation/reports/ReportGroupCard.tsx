import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import SnapshotCard from '../../../components/safety/SnapshotCard';
import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import {flexStyles} from '../../../components/ui/flexStyles';
import Row from '../../../components/ui/Row';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {ReportGroup} from '../../../services/api/generated/types.gen';
import {spacing} from '../../../theme/metrics';
import {formatShortAge} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {describeAuthorRecord} from './describeAuthorRecord';
import EvidenceSection from './EvidenceSection';
import GroupDecisionButtons from './GroupDecisionButtons';
import ReasonTag from './ReasonTag';
import RemovalHint from './RemovalHint';

type Props = {group: ReportGroup};

const ReportGroupCard = ({group}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const typeName = t(`safety.targetTypes.${group.targetType}`);

  return (
    <Card
      role="group"
      aria-label={joinDetails(typeName, group.snapshot.author.displayName)}>
      <Column gap="sm">
        <Row wrap gap="xs" justify="space-between" style={styles.spacedRow}>
          <Row wrap gap="sm" style={flexStyles.shrink}>
            <ReasonTag reason={group.reason} />
            <AppText variant="secondary" color="textSecondary">
              {typeName}
            </AppText>
          </Row>
          <AppText variant="secondary" color="textSecondary">
            {joinDetails(
              t('moderation.queue.reportCount', {count: group.reportCount}),
              formatShortAge(group.createdAt),
            )}
          </AppText>
        </Row>
        <SnapshotCard snapshot={group.snapshot} />
        {group.latestToReporter && (
          <EvidenceSection title={t('moderation.queue.latestToReporter')}>
            <SnapshotCard showTime snapshot={group.latestToReporter} />
          </EvidenceSection>
        )}
        <RemovalHint targetType={group.targetType} />
      </Column>
      <Row wrap justify="space-between" style={styles.spacedRow}>
        <Column paddingY="sm" style={flexStyles.shrink}>
          <AppText variant="secondary" color="textSecondary">
            {joinDetails(
              group.versionCount > 1 && t('moderation.queue.edited'),
              describeAuthorRecord(t, group.authorRecord),
            )}
          </AppText>
        </Column>
        <Button
          size="small"
          variant="text"
          label={t('moderation.queue.openContext')}
          onPress={() =>
            navigation.navigate('ReportGroup', {groupId: group.id})
          }
        />
      </Row>
      {/* The key resets the buttons when the list recycles this card. */}
      <GroupDecisionButtons key={group.id} group={group} />
    </Card>
  );
};

const styles = StyleSheet.create({
  spacedRow: {columnGap: spacing.md},
});

export default ReportGroupCard;
