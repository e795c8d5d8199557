import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../components/ui/AppText';
import Badge from '../components/ui/Badge';
import Icon from '../components/ui/Icon';
import type {IconName} from '../components/ui/icons';
import Touchable from '../components/ui/Touchable';
import {useAppTheme} from '../context/ThemeContext';

export type TabBarItemContent = {
  icon: IconName;
  label: string;
  unreadCount?: number;
};

type Props = TabBarItemContent & {isSelected: boolean; onPress: () => void};

const TabBarItem = ({
  icon,
  label,
  unreadCount = 0,
  isSelected,
  onPress,
}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        unreadCount > 0
          ? `${label}, ${t('common.unreadCount', {count: unreadCount})}`
          : label
      }
      // Five labels leave no room to scale, so iOS enlarges one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}>
      {isSelected && (
        <View style={[styles.indicator, {backgroundColor: colors.accent}]} />
      )}
      <View>
        <Icon name={icon} size={24} color={color} />
        <Badge count={unreadCount} style={styles.badge} />
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  item: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3},
  indicator: {
    position: 'absolute',
    top: 0,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
  },
  badge: {position: 'absolute', top: -5, left: 15},
});

export default TabBarItem;
