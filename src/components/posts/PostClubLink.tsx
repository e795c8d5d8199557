import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {ClubSummary} from '../../services/api/generated/types.gen';
import {joinDetails} from '../../utils/text';
import IconLabel from '../ui/IconLabel';
import Touchable from '../ui/Touchable';

const HIT_SLOP = 13;

type Props = {club: ClubSummary; isMembersOnly: boolean};

const PostClubLink = ({club, isMembersOnly}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Touchable
      aria-label={joinDetails(
        club.name,
        isMembersOnly ? t('posts.membersOnly') : null,
      )}
      hitSlop={HIT_SLOP}
      onPress={() =>
        navigation.navigate('ClubDetail', {clubId: club.id, tab: 'posts'})
      }
      style={styles.link}>
      <IconLabel
        icon={isMembersOnly ? 'lock' : 'users-round'}
        label={club.name}
        variant="secondaryStrong"
        color="accent"
        numberOfLines={1}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {alignSelf: 'flex-start', maxWidth: '100%'},
});

export default PostClubLink;
