import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

import ListRow, {type ListRowProps} from './ListRow';

export type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'disabled'
> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control; the switch in it only shows the state. */
const SwitchRow = ({value, onChange, ...rowProps}: SwitchRowProps) => (
  <ListRow
    {...rowProps}
    role="switch"
    aria-checked={value}
    onPress={() => onChange(!value)}
    trailing={
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    }
  />
);

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});

export default SwitchRow;
