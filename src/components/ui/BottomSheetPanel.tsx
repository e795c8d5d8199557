import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useContentWidth} from '../../hooks/useContentWidth';
import {useDragToClose} from '../../hooks/useDragToClose';
import {layout, opacity, radius, spacing} from '../../theme/metrics';
import AppText from './AppText';
import Column from './Column';
import {flexStyles} from './flexStyles';
import Touchable from './Touchable';

export type BottomSheetProps = {
  visible: boolean;
  onClose: () => void;
  title?: string;
  /** Names a sheet without a title for screen readers. */
  accessibilityLabel?: string;
  /** Adds the gutters and a gap between the children. False for list rows. */
  padded?: boolean;
  /** Fills the screen's height and leaves scrolling to the children. */
  fullHeight?: boolean;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

const SheetHeader = ({
  title,
  onClose,
}: Pick<BottomSheetProps, 'title' | 'onClose'>) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <>
      <Touchable
        aria-label={t('common.close')}
        hitSlop={spacing.sm}
        onPress={() => onClose()}
        style={styles.handleTarget}>
        <View
          style={[styles.handle, {backgroundColor: colors.textSecondary}]}
        />
      </Touchable>
      {title ? (
        <AppText
          role="heading"
          variant="sectionTitle"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
      ) : null}
    </>
  );
};

type Props = BottomSheetProps & {progress: Animated.Value};

const BottomSheetPanel = ({
  visible,
  onClose,
  title,
  accessibilityLabel = title,
  padded = true,
  fullHeight,
  footer,
  children,
  progress,
}: Props) => {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const maxWidth = useContentWidth();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const {dragOffset, panHandlers} = useDragToClose(visible, onClose);
  useAnnouncement(accessibilityLabel);
  const slideOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });
  const panelStyle = {
    maxWidth,
    paddingBottom: insets.bottom + spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    transform: [{translateY: Animated.add(slideOffset, dragOffset)}],
  };

  return (
    <View style={[styles.container, {paddingTop: insets.top + spacing.sm}]}>
      <Animated.View
        role="dialog"
        aria-label={accessibilityLabel}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[styles.panel, fullHeight && flexStyles.fill, panelStyle]}>
        <View {...panHandlers}>
          <SheetHeader title={title} onClose={onClose} />
        </View>
        {fullHeight ? (
          <View style={[flexStyles.fill, padded && styles.padded]}>
            {children}
          </View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={padded && styles.padded}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Column gap="sm" paddingX="lg" paddingY="sm">
            {footer}
          </Column>
        ) : null}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handleTarget: {
    alignSelf: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  handle: {
    width: 36,
    height: 4,
    borderRadius: radius.round,
    opacity: opacity.disabled,
  },
  title: {
    marginHorizontal: layout.gutter,
    marginBottom: spacing.sm,
    userSelect: 'none',
  },
  padded: {
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});

export default BottomSheetPanel;
