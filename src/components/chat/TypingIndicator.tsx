import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTypingUsers} from '../../hooks/useTyping';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

type Props = {channel: string};

/** Keeps its height while nobody types, so that the messages do not move. */
const TypingIndicator = ({channel}: Props) => {
  const {t} = useTranslation();
  const [first = '', second, third] = useTypingUsers(channel).map(
    user => user.displayName,
  );

  const formatLabel = () => {
    if (third) {
      return t('chat.typing.many');
    }
    return second
      ? t('chat.typing.pair', {first, second})
      : t('chat.typing.single', {name: first});
  };

  return (
    <Row paddingX="lg" style={styles.row}>
      {first ? (
        <AppText variant="handle" color="textSecondary" numberOfLines={1}>
          {formatLabel()}
        </AppText>
      ) : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 30},
});

export default TypingIndicator;
