import {useTranslation} from 'react-i18next';

import CardHeading from '../../../components/safety/CardHeading';
import {getSanctionTitle} from '../../../components/safety/getSanctionTitle';
import SanctionTags from '../../../components/safety/SanctionTags';
import SnapshotCard from '../../../components/safety/SnapshotCard';
import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Toolbar from '../../../components/ui/Toolbar';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {AuditEntry} from '../../../services/api/generated/types.gen';
import {formatDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {getUserName} from '../../../utils/userNames';
import {AUDIT_ACTION_STYLES} from './auditActionStyles';
import ReverseButton from './ReverseButton';

type Props = {entry: AuditEntry};

const AuditEntryCard = ({entry}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {action, group, bookId} = entry;
  const imposesSanction =
    action === 'content_removed' || action === 'user_suspended';
  const sanction = imposesSanction ? entry.sanction : null;

  return (
    <Card
      gap="md"
      onPress={
        bookId ? () => navigation.navigate('BookDetail', {bookId}) : undefined
      }>
      <CardHeading
        {...AUDIT_ACTION_STYLES[action]}
        title={
          sanction
            ? getSanctionTitle(t, sanction)
            : t(`moderation.history.actions.${action}`)
        }
        details={joinDetails(
          getUserName(entry.moderator),
          formatDate(entry.createdAt, 'dateTime'),
        )}
      />
      {entry.subject ? (
        <Card variant="inner">
          <AppText variant="name">{entry.subject}</AppText>
        </Card>
      ) : null}
      {group && (
        <>
          <SnapshotCard snapshot={group.snapshot} />
          {sanction && <SanctionTags sanction={sanction} />}
          <Toolbar gap="sm">
            <Button
              flex
              variant="secondary"
              label={t('moderation.queue.openContext')}
              onPress={() =>
                navigation.navigate('ReportGroup', {groupId: group.id})
              }
            />
            {sanction && !sanction.reversedAt && (
              <ReverseButton
                key={entry.id}
                sanction={sanction}
                variant="tonal"
              />
            )}
          </Toolbar>
        </>
      )}
    </Card>
  );
};

export default AuditEntryCard;
