import {StyleSheet} from 'react-native';

import {layout, spacing} from '../../theme/metrics';
import AppText from './AppText';
import Column from './Column';
import SelectionIndicator from './SelectionIndicator';
import Touchable from './Touchable';

type Props = {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Shows the box alone; screen readers still announce `label`. */
  hideLabel?: boolean;
};

const Checkbox = ({
  label,
  description,
  checked,
  onChange,
  hideLabel,
}: Props) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={checked}
    accessibilityHint={description}
    onPress={() => onChange(!checked)}
    style={styles.target}>
    <SelectionIndicator shape="checkbox" selected={checked} />
    {!hideLabel && (
      <Column flex>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </Column>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  target: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});

export default Checkbox;
