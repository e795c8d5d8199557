import {useId} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

type Props = {
  color: string;
  topOpacity?: number;
  bottomOpacity?: number;
  /** Position and size; the default fills the parent. */
  style?: StyleProp<ViewStyle>;
};

const VerticalGradient = ({
  color,
  topOpacity = 1,
  bottomOpacity = 0,
  style = StyleSheet.absoluteFill,
}: Props) => {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.gradient, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={topOpacity} />
            <Stop offset={1} stopColor={color} stopOpacity={bottomOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  gradient: {pointerEvents: 'none'},
});

export default VerticalGradient;
