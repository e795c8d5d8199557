import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import Touchable from '../../components/ui/Touchable';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {FollowRelation} from '../../services/queryKeys/users';
import {layout} from '../../theme/metrics';
import {typography} from '../../theme/typography';
import {formatNumber} from '../../utils/numbers';

// The touch target extends past the line of text without moving its neighbors.
const TARGET_OVERFLOW =
  (layout.touchTarget - typography.secondary.lineHeight) / 2;

type Props = {userId: string; relation: FollowRelation; count: number};

const FollowCountLink = ({userId, relation, count}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('FollowList', {userId, relation})}
      style={styles.link}>
      <AppText variant="secondary" color="textSecondary">
        <AppText variant="secondaryStrong">{formatNumber(count)}</AppText>{' '}
        {t(`users.lists.${relation}.countLabel`, {count})}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    minWidth: layout.touchTarget,
    paddingVertical: TARGET_OVERFLOW,
    marginVertical: -TARGET_OVERFLOW,
  },
});

export default FollowCountLink;
