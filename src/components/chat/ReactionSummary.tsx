import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import type {ReactionCount} from '../../services/api/generated/types.gen';
import {radius, spacing} from '../../theme/metrics';
import {formatNumber} from '../../utils/numbers';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import {REACTION_EMOJIS} from './reactionEmojis';

type Props = {reactions: ReactionCount[]; onPress: () => void};

const ReactionSummary = ({reactions, onPress}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  if (reactions.length === 0) {
    return null;
  }

  const counts = reactions.map(
    ({kind, count}) => `${t(`chat.reactions.${kind}`)} ${count}`,
  );

  return (
    <Touchable
      aria-label={`${t('chat.reactions.title')}: ${counts.join(', ')}`}
      hitSlop={10}
      onPress={onPress}
      style={styles.summary}>
      {reactions.map(({kind, count, isOwn}) => (
        <Row
          key={kind}
          gap="xs"
          paddingX="sm"
          style={[
            styles.reaction,
            {
              backgroundColor:
                colors[isOwn ? 'accentContainer' : 'surfaceRaised'],
              borderColor: colors[isOwn ? 'accent' : 'border'],
            },
          ]}>
          <AppText variant="secondary">{REACTION_EMOJIS[kind]}</AppText>
          <AppText
            variant="captionStrong"
            color={isOwn ? 'accent' : 'textSecondary'}>
            {formatNumber(count)}
          </AppText>
        </Row>
      ))}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  reaction: {minHeight: 26, borderWidth: 1, borderRadius: radius.round},
});

export default ReactionSummary;
