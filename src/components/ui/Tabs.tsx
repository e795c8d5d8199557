import {ScrollView, StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {layout, spacing} from '../../theme/metrics';
import {formatNumber} from '../../utils/numbers';
import AppText from './AppText';
import Badge from './Badge';
import Icon from './Icon';
import type {IconName} from './icons';
import Touchable from './Touchable';

export type Tab<Value> = {
  value: Value;
  label: string;
  /** A total, written after the label. */
  count?: number;
  /** A number of unread or pending items. */
  badgeCount?: number;
  icon?: IconName;
};

type TabButtonProps = {
  tab: Tab<string>;
  selected: boolean;
  onPress: () => void;
};

const TabButton = ({tab, selected, onPress}: TabButtonProps) => {
  const {colors} = useAppTheme();
  const color = selected ? 'text' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}>
      <View style={styles.tabContent}>
        {tab.icon && <Icon name={tab.icon} size={14} color={color} />}
        <AppText variant="bodyStrong" color={color} style={styles.label}>
          {tab.count === undefined
            ? tab.label
            : `${tab.label} ${formatNumber(tab.count)}`}
        </AppText>
        <Badge count={tab.badgeCount ?? 0} tone="accent" />
        {selected && (
          <View style={[styles.underline, {backgroundColor: colors.accent}]} />
        )}
      </View>
    </Touchable>
  );
};

type Props<Value> = {
  tabs: readonly Tab<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

/** Underlined tabs that fill the width, and scroll when their labels do not fit. */
const Tabs = <Value extends string>({tabs, value, onChange}: Props<Value>) => {
  const {colors} = useAppTheme();

  return (
    <View style={[styles.bar, {borderColor: colors.border}]}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}>
        {tabs.map(tab => (
          <TabButton
            key={tab.value}
            tab={tab}
            selected={tab.value === value}
            onPress={() => onChange(tab.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1},
  tabs: {flexGrow: 1},
  tab: {flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.sm},
  tabContent: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
  },
  label: {fontSize: 14},
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
  },
});

export default Tabs;
