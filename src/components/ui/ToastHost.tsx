import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {useReducedMotion} from '../../context/ReducedMotionContext';
import {useAppTheme} from '../../context/ThemeContext';
import {useAnimatedPresence} from '../../hooks/useAnimatedPresence';
import type {ToastOptions} from '../../services/toast';
import {durationsMs, layout, radius, spacing} from '../../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const KIND_ICONS = {
  success: {name: 'circle-check', color: 'success'},
  error: {name: 'circle-alert', color: 'error'},
  info: {name: 'info', color: 'accent'},
} as const;

const ToastCard = ({
  props: {message, kind = 'info', action},
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>) => {
  const {colors} = useAppTheme();
  const {isPresent} = useAnimatedPresence(isVisible);
  const colorStyle = {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.border,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };

  const handleActionPress = () => {
    hide();
    action?.onPress();
  };

  // The library keeps a hidden toast mounted, where screen readers would find it.
  if (!isPresent) {
    return null;
  }

  return (
    <View style={styles.container}>
      <View role="alert" style={[styles.card, colorStyle]}>
        <Icon {...KIND_ICONS[kind]} />
        <AppText flex variant="secondary" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            size="small"
            label={action.label}
            disabled={!isVisible}
            onPress={handleActionPress}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
};

const toastConfig: ToastConfig = {app: params => <ToastCard {...params} />};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : durationsMs.normal;

  return (
    <Toast
      config={toastConfig}
      type="app"
      position="bottom"
      topOffset={insets.top + layout.headerHeight}
      bottomOffset={insets.bottom + layout.tabBarHeight + spacing.md}
      animationConfig={{type: 'timing', duration}}
    />
  );
};

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: layout.contentMaxWidth,
    paddingHorizontal: spacing.md,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  message: {marginVertical: 13},
  action: {maxWidth: '40%'},
});

export default ToastHost;
