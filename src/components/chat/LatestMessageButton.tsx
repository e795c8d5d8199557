import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Channel} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

type Props = {channel: Channel; onPress: () => void};

/** Mounts when the user scrolls into the history, and counts the messages since then. */
const LatestMessageButton = ({channel, onPress}: Props) => {
  const {t} = useTranslation();
  const [seenSequence] = useState(channel.lastSequence);
  const newMessages = channel.items.filter(
    ({sequence}) => sequence > seenSequence,
  );

  return (
    <View style={styles.overlay}>
      {newMessages.length > 0 ? (
        <Button
          size="small"
          icon="arrow-down"
          label={t('chat.list.newMessages', {count: newMessages.length})}
          onPress={onPress}
        />
      ) : (
        <IconButton
          variant="round"
          icon="chevron-down"
          label={t('chat.list.scrollToLatest')}
          onPress={onPress}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {position: 'absolute', right: spacing.md, bottom: spacing.xs},
});

export default LatestMessageButton;
