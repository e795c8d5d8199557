import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

import {useAppTheme} from '../../context/ThemeContext';
import ListRow, {type ListRowProps} from './ListRow';

export type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'disabled'
> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control; the switch in it only shows the state. */
const SwitchRow = ({value, onChange, ...rowProps}: SwitchRowProps) => {
  const {colors} = useAppTheme();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            color={colors.onFill}
            thumbColor={colors.onFill}
            trackColor={{true: colors.accentFill, false: colors.inactive}}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});

export default SwitchRow;
