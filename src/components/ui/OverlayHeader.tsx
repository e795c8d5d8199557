import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {Animated, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppTheme} from '../../context/ThemeContext';
import {useAnimatedPresence} from '../../hooks/useAnimatedPresence';
import BackButton from './BackButton';
import HeaderBar from './HeaderBar';

type Props = PropsWithChildren<{
  title?: string;
  /** Shows the bar's background and title; see useCollapseAtOffset. */
  isCollapsed: boolean;
  /** Keeps the status bar and back button legible over a photo or banner. */
  isOverImage?: boolean;
}>;

/** A transparent header over a screen's artwork that turns into a bar on scroll. */
const OverlayHeader = ({title, isCollapsed, isOverImage, children}: Props) => {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const {progress} = useAnimatedPresence(isCollapsed);
  const isImageVisible = isOverImage && !isCollapsed;

  return (
    <View style={{paddingTop: insets.top}}>
      {isImageVisible && isFocused && <StatusBar barStyle="light-content" />}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          {
            opacity: progress,
            backgroundColor: colors.background,
            borderColor: colors.border,
          },
        ]}
      />
      <HeaderBar
        title={isCollapsed ? title : undefined}
        leading={<BackButton variant={isImageVisible ? 'overlay' : 'plain'} />}
        trailing={children}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  background: {borderBottomWidth: 1},
});

export default OverlayHeader;
