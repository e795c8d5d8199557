import {StyleSheet} from 'react-native';

import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import {tabListProps} from '../../../components/ui/tabListProps';
import {useAppTheme} from '../../../context/ThemeContext';
import {spacing} from '../../../theme/metrics';
import {formatNumber} from '../../../utils/numbers';

type Props<Value> = {
  tabs: {value: Value; label: string; count: number}[];
  value: Value;
  onChange: (value: Value) => void;
};

const CountTabs = <Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>) => {
  const {colors} = useAppTheme();
  const selectedColors = {
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  };

  return (
    <Row wrap {...tabListProps} gap="sm">
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Card
            key={tab.value}
            role="tab"
            aria-label={`${tab.label} ${formatNumber(tab.count)}`}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && selectedColors]}>
            <AppText variant="title">{formatNumber(tab.count)}</AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'accent' : 'textSecondary'}>
              {tab.label}
            </AppText>
          </Card>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});

export default CountTabs;
