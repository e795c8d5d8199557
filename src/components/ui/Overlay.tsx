import {useState, type ReactElement} from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {useOverlayLifecycle} from '../../hooks/useOverlayLifecycle';
import ScreenPortal from './ScreenPortal';

type Props = {
  /** False during the exit animation. */
  visible: boolean;
  backdropOpacity: Animated.Value;
  keyboardOffset?: number;
  onClose: () => void;
  children: ReactElement;
};

/**
 * The layer under sheets and dialogs. It is a portal because a native Modal
 * covers toasts, and iOS cannot present one while another is closing.
 */
const Overlay = ({
  visible,
  backdropOpacity,
  keyboardOffset,
  onClose,
  children,
}: Props) => {
  const {colors} = useAppTheme();
  // Callers clear their selection on close; the exit animation shows the last content.
  const [content, setContent] = useState(children);
  if (visible && content !== children) {
    setContent(children);
  }
  useOverlayLifecycle(visible, onClose);

  return (
    <ScreenPortal>
      <View
        aria-hidden={!visible}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.layer]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {opacity: backdropOpacity, backgroundColor: colors.backdrop},
          ]}>
          <Pressable
            accessible={false}
            importantForAccessibility="no"
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={keyboardOffset}
          style={styles.content}>
          {content}
        </KeyboardAvoidingView>
        {/* Intercepts a second tap, which would repeat the action that closed the overlay. */}
        {!visible && (
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </ScreenPortal>
  );
};

const styles = StyleSheet.create({
  layer: {overflow: 'hidden'},
  content: {flex: 1, pointerEvents: 'box-none'},
});

export default Overlay;
