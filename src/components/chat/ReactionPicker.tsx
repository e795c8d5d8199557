import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {useMessageMutations} from '../../hooks/useMessages';
import type {
  Message,
  ReactionKind,
} from '../../services/api/generated/types.gen';
import {radius} from '../../theme/metrics';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import {REACTION_EMOJIS, REACTION_KINDS} from './reactionEmojis';

type Props = {message: Message; onPicked: () => void};

/** Picking the user's current reaction removes it. */
const ReactionPicker = ({message, onPicked}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {reaction} = useMessageMutations(message);
  const ownKind = message.reactions.find(({isOwn}) => isOwn)?.kind;

  const handlePick = (kind: ReactionKind) => {
    reaction.mutate(kind === ownKind ? null : kind);
    onPicked();
  };

  return (
    <Row justify="space-between" paddingX="lg" paddingY="sm">
      {REACTION_KINDS.map(kind => (
        <Touchable
          key={kind}
          aria-label={t(`chat.reactions.${kind}`)}
          aria-selected={kind === ownKind}
          onPress={() => handlePick(kind)}
          style={[
            styles.option,
            {
              backgroundColor: colors.surfaceRaised,
              borderColor: colors[kind === ownKind ? 'accent' : 'transparent'],
            },
          ]}>
          <AppText variant="titleLarge" allowFontScaling={false}>
            {REACTION_EMOJIS[kind]}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  option: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
});

export default ReactionPicker;
