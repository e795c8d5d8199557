import {StyleSheet} from 'react-native';

import Column, {type ColumnProps} from './Column';

type Props = ColumnProps & {wrap?: boolean};

const Row = ({align = 'center', wrap, style, ...columnProps}: Props) => (
  <Column
    {...columnProps}
    align={align}
    style={[styles.row, wrap && styles.wrap, style]}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});

export default Row;
