import {useTranslation} from 'react-i18next';
import {Animated, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppTheme} from '../../context/ThemeContext';
import {useAnimatedPresence} from '../../hooks/useAnimatedPresence';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radius, spacing} from '../../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import Overlay from './Overlay';

type ContentProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** False gives the confirm button the accent color instead of red. */
  destructive?: boolean;
  loading?: boolean;
  /** Does not close the dialog, so that it can show `loading`. */
  onConfirm: () => void;
  onClose: () => void;
};

const DialogContent = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = true,
  loading,
  onConfirm,
  onClose,
}: ContentProps) => {
  const {t} = useTranslation();
  useAnnouncement(title);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      <Column gap="sm">
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      <Column gap="sm">
        <Button
          variant={destructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          loading={loading}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
      </Column>
    </ScrollView>
  );
};

type Props = ContentProps & {visible: boolean};

const ConfirmDialog = ({visible, ...contentProps}: Props) => {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const {progress, isPresent} = useAnimatedPresence(visible);

  if (!isPresent) {
    return null;
  }

  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.94, 1],
  });
  const panelStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    opacity: progress,
    transform: [{scale}],
  };

  return (
    <Overlay
      visible={visible}
      backdropOpacity={progress}
      onClose={contentProps.onClose}>
      <View
        style={[
          styles.container,
          {marginTop: insets.top, marginBottom: insets.bottom},
        ]}>
        <Animated.View
          role="alertdialog"
          aria-label={contentProps.title}
          style={[styles.panel, panelStyle]}>
          <DialogContent {...contentProps} />
        </Animated.View>
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 340,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  content: {gap: spacing.xl, padding: spacing.xl},
});

export default ConfirmDialog;
