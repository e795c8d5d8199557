import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Club} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import {isClubMember} from '../../utils/clubMembership';
import {formatDate} from '../../utils/dates';
import ClubUnreadBadge from '../chat/ClubUnreadBadge';
import RemovalNotice from '../posts/RemovalNotice';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Row from '../ui/Row';
import AvatarStack from '../users/AvatarStack';
import JoinClubButton from './JoinClubButton';

type Props = {club: Club};

const NextEventLabel = ({startsAt}: {startsAt: string}) => {
  const {t} = useTranslation();

  return Date.parse(startsAt) <= Date.now() ? (
    <AppText variant="secondaryStrong" color="success">
      {t('clubs.eventInProgress')}
    </AppText>
  ) : (
    <AppText variant="secondary" color="textSecondary">
      {t('clubs.nextEvent', {date: formatDate(startsAt, 'dayMonth')})}
    </AppText>
  );
};

const ClubActivity = ({club}: Props) => {
  const {t} = useTranslation();

  return (
    <Column style={styles.activity}>
      {club.requestCount > 0 && (
        <AppText variant="secondaryStrong" color="accent">
          {t('clubs.requestCount', {count: club.requestCount})}
        </AppText>
      )}
      {club.nextEvent && <NextEventLabel startsAt={club.nextEvent.startsAt} />}
    </Column>
  );
};

const ChatButton = ({club}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      size="small"
      variant="tonal"
      icon="message-circle"
      label={t('clubs.detail.tabs.chat')}
      accessibilityLabel={t('clubs.openChat', {name: club.name})}
      onPress={() =>
        navigation.navigate('ClubDetail', {clubId: club.id, tab: 'chat'})
      }
    />
  );
};

const ClubCardFooter = ({club}: Props) => {
  if (club.state === 'removed') {
    return (
      <Column padding="md">
        <RemovalNotice />
      </Column>
    );
  }

  return (
    <Row gap="sm" paddingX="md" paddingY="sm" style={styles.footer}>
      <Row flex wrap style={styles.summary}>
        {club.memberPreview.length > 0 && (
          <AvatarStack users={club.memberPreview} />
        )}
        <ClubActivity club={club} />
      </Row>
      {isClubMember(club) && <ClubUnreadBadge club={club} />}
      {isClubMember(club) && <ChatButton club={club} />}
      <JoinClubButton isInList club={club} />
    </Row>
  );
};

const styles = StyleSheet.create({
  summary: {
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  activity: {maxWidth: '100%'},
  footer: {paddingTop: spacing.xs},
});

export default ClubCardFooter;
