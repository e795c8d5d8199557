import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {radius} from '../../theme/metrics';
import Icon from './Icon';

type Props = {shape: 'radio' | 'checkbox'; selected: boolean};

/** The mark of a radio button or checkbox, for a row that is the control. */
const SelectionIndicator = ({shape, selected}: Props) => {
  const {colors} = useAppTheme();
  const colorStyle = selected
    ? {backgroundColor: colors.accentFill, borderColor: colors.accentFill}
    : {borderColor: colors.textSecondary};

  return (
    <View style={[styles.indicator, styles[shape], colorStyle]}>
      {selected && <Icon name="check" size={15} color="onFill" />}
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: {borderRadius: radius.round},
  checkbox: {borderRadius: 6},
});

export default SelectionIndicator;
