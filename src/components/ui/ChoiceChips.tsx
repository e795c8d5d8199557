import {StyleSheet} from 'react-native';

import {spacing} from '../../theme/metrics';
import Chip from './Chip';
import Row from './Row';
import type {Option} from './types';

type Props<Value> = {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  accessibilityLabel?: string;
};

const ChoiceChips = <const Value,>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: Props<Value>) => (
  <Row
    wrap
    role="radiogroup"
    aria-label={accessibilityLabel}
    style={styles.group}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={option.label}
        icon={option.icon}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  group: {columnGap: spacing.sm, flexShrink: 1},
});

export default ChoiceChips;
