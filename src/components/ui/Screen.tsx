import {useState, type ReactNode} from 'react';
import {Animated, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {StatusBannerHeightContext} from '../../context/StatusBannerHeightContext';
import {useAppTheme} from '../../context/ThemeContext';
import {useAnimatedPresence} from '../../hooks/useAnimatedPresence';
import {useContentWidth} from '../../hooks/useContentWidth';
import {layout} from '../../theme/metrics';
import StatusBanners from '../offline/StatusBanners';
import {flexStyles} from './flexStyles';
import ScreenFooter, {useBottomInset} from './ScreenFooter';
import ScrollContent from './ScrollContent';

type Props = {
  header?: ReactNode;
  /** Slides a TabHeader out of view; see useCollapseOnScroll. */
  isHeaderCollapsed?: boolean;
  /** An OverlayHeader, in place of `header`. The content starts under the status bar. */
  overlayHeader?: ReactNode;
  /** The content of a bottom bar that stays above the keyboard. */
  footer?: ReactNode;
  /** The children end with a ScreenFooter of their own. */
  hasOwnFooter?: boolean;
  /** Wraps the children in a padded ScrollContent. */
  scrollable?: boolean;
  children?: ReactNode;
};

/** The frame of every screen: safe areas, keyboard, status banners and maximum width. */
const Screen = ({
  header,
  isHeaderCollapsed = false,
  overlayHeader,
  footer,
  hasOwnFooter,
  scrollable,
  children,
}: Props) => {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const maxWidth = useContentWidth();
  const topInset = overlayHeader ? 0 : insets.top;
  const bottomInset = useBottomInset();
  const collapse = useAnimatedPresence(isHeaderCollapsed);
  const translateY = collapse.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0, -layout.headerHeight],
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that inset is not kept above it.
      keyboardVerticalOffset={-bottomInset}
      style={[
        flexStyles.fill,
        {paddingTop: topInset, backgroundColor: colors.background},
      ]}>
      <View style={[styles.column, {maxWidth}]}>
        <Animated.View
          style={[
            flexStyles.fill,
            collapse.isPresent && styles.extended,
            {transform: [{translateY}]},
          ]}>
          <View style={overlayHeader ? styles.overlayHeader : null}>
            {overlayHeader ?? header}
            <View
              onLayout={event =>
                setBannerHeight(event.nativeEvent.layout.height)
              }>
              <StatusBanners />
            </View>
          </View>
          <StatusBannerHeightContext value={bannerHeight}>
            {scrollable ? <ScrollContent>{children}</ScrollContent> : children}
          </StatusBannerHeightContext>
        </Animated.View>
        {!hasOwnFooter && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1, width: '100%', alignSelf: 'center', overflow: 'hidden'},
  extended: {marginBottom: -layout.headerHeight},
  overlayHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});

export default Screen;
