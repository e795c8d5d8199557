import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import {flexStyles} from '../../components/ui/flexStyles';
import IconLabel from '../../components/ui/IconLabel';
import Row from '../../components/ui/Row';
import Tag from '../../components/ui/Tag';
import Avatar from '../../components/users/Avatar';
import type {Profile} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import FollowCountLink from './FollowCountLink';

export const PROFILE_AVATAR_SIZE = 80;

type Props = {profile: Profile};

const ProfileIdentity = ({profile}: Props) => {
  const {t} = useTranslation();

  return (
    <Row gap="lg">
      <Avatar user={profile} size={PROFILE_AVATAR_SIZE} />
      <Column flex gap="xs">
        <AppText role="heading" variant="title">
          {profile.displayName}
        </AppText>
        <Row wrap style={styles.details}>
          <AppText variant="handle" color="textSecondary">
            @{profile.handle}
          </AppText>
          {profile.isFollower && (
            <Tag tone="neutral" label={t('users.profile.followsYou')} />
          )}
        </Row>
        <Row wrap style={styles.details}>
          {profile.city && <IconLabel icon="map-pin" label={profile.city} />}
          <Row wrap style={[styles.details, flexStyles.shrink]}>
            <FollowCountLink
              userId={profile.id}
              relation="followers"
              count={profile.followerCount}
            />
            <FollowCountLink
              userId={profile.id}
              relation="following"
              count={profile.followingCount}
            />
          </Row>
        </Row>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  details: {columnGap: spacing.md, rowGap: spacing.xs},
});

export default ProfileIdentity;
