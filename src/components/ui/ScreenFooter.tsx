import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme/metrics';

/** 0 above the tab bar, which clears the home bar itself. */
export const useBottomInset = (): number => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? 0 : insets.bottom;
};

/** A screen's bottom bar. Without children it only clears the home bar. */
const ScreenFooter = ({children}: PropsWithChildren) => {
  const {colors} = useAppTheme();
  const paddingBottom = useBottomInset();
  const barColors = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };

  return (
    <View style={[children ? [styles.bar, barColors] : null, {paddingBottom}]}>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1},
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

export default ScreenFooter;
