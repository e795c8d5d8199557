import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {UserSummary} from '../../services/api/generated/types.gen';
import {layout, spacing} from '../../theme/metrics';
import {formatShortAge} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {getUserName} from '../../utils/userNames';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import {flexStyles} from '../ui/flexStyles';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import Avatar from '../users/Avatar';

export const COMPACT_AVATAR_SIZE = 36;

type Props = {
  content: {author: UserSummary; createdAt: string; editedAt?: string | null};
  compact?: boolean;
};

/** The avatar, name, handle and age of a post or comment. It fills the rest of its row. */
const AuthorLink = ({
  content: {author, createdAt, editedAt},
  compact,
}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const age = joinDetails(
    formatShortAge(createdAt),
    editedAt && t('common.edited'),
  );

  return (
    <Row flex>
      <Touchable
        disabled={author.isDeleted}
        onPress={() => navigation.navigate('Profile', {userId: author.id})}
        style={styles.link}>
        <Avatar
          user={author.isDeleted ? null : author}
          size={compact ? COMPACT_AVATAR_SIZE : undefined}
        />
        <Column style={flexStyles.shrink}>
          <AppText variant={compact ? 'nameSmall' : 'name'} numberOfLines={1}>
            {getUserName(author)}
          </AppText>
          <Row wrap align="baseline">
            {!author.isDeleted && (
              <>
                <AppText
                  variant="handle"
                  color="textSecondary"
                  numberOfLines={1}>
                  {`@${author.handle}`}
                </AppText>
                <AppText variant="secondary" color="textSecondary">
                  {' · '}
                </AppText>
              </>
            )}
            <AppText variant="secondary" color="textSecondary">
              {age}
            </AppText>
          </Row>
        </Column>
      </Touchable>
    </Row>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: layout.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});

export default AuthorLink;
