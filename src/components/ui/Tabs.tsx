import {useEffect, useRef, useState} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {useContentWidth} from '../../hooks/useContentWidth';
import {layout, spacing} from '../../theme/metrics';
import {formatNumber} from '../../utils/numbers';
import AppText from './AppText';
import Badge from './Badge';
import Icon from './Icon';
import type {IconName} from './icons';
import {tabListProps} from './tabListProps';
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
  onLayout: (event: LayoutChangeEvent) => void;
};

const TabButton = ({tab, selected, ...handlers}: TabButtonProps) => {
  const {colors} = useAppTheme();
  const isNarrow = useContentWidth() < layout.narrowBreakpoint;
  const color = selected ? 'text' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      {...handlers}
      style={[styles.tab, isNarrow && styles.narrowTab]}>
      <View style={styles.tabContent}>
        {tab.icon && <Icon name={tab.icon} size={14} color={color} />}
        <AppText variant="label" color={color}>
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
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabWidths, setTabWidths] = useState<Record<string, number>>({});
  const selectedIndex = tabs.findIndex(tab => tab.value === value);
  const selectedOffset = tabs
    .slice(0, selectedIndex)
    .reduce((offset, tab) => offset + (tabWidths[tab.value] ?? 0), 0);

  // Reveals the selected tab, with the end of the previous one as a hint.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedOffset - layout.touchTarget, 0),
    });
  }, [selectedOffset]);

  return (
    <View {...tabListProps} style={[styles.bar, {borderColor: colors.border}]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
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
            onLayout={({nativeEvent}) =>
              setTabWidths(widths => ({
                ...widths,
                [tab.value]: nativeEvent.layout.width,
              }))
            }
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
  narrowTab: {paddingHorizontal: spacing.xs},
  tabContent: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
  },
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
