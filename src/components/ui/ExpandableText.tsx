import {useRecyclingState} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import {spacing} from '../../theme/metrics';
import {typography, type TextVariant} from '../../theme/typography';
import AppText from './AppText';
import Touchable from './Touchable';

type Props = {
  text: string;
  variant?: TextVariant;
  maxLines?: number;
  /** A rendering of `text` with inline links, in place of the plain string. */
  children?: ReactNode;
};

/**
 * Clamps text to `maxLines` with a "more" button. It first renders one extra
 * line to detect overflow; the button then takes that line's height.
 */
const ExpandableText = ({
  text,
  variant = 'body',
  maxLines = 6,
  children,
}: Props) => {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const [overflows, setOverflows] = useRecyclingState(false, [text]);
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [text]);
  const collapsedLineCount = overflows ? maxLines : maxLines + 1;

  const handleLineCount = (lineCount: number) => {
    if (lineCount > maxLines && !overflows) {
      setOverflows(true);
    }
  };

  const handleLayout = ({nativeEvent}: LayoutChangeEvent) =>
    handleLineCount(
      Math.round(
        nativeEvent.layout.height /
          (typography[variant].lineHeight * fontScale),
      ),
    );

  return (
    <View>
      <AppText
        key={text}
        variant={variant}
        numberOfLines={isExpanded ? undefined : collapsedLineCount}
        onLayout={handleLayout}
        // Android 14 scales large text nonlinearly, so the height alone undercounts lines.
        onTextLayout={event => handleLineCount(event.nativeEvent.lines.length)}>
        {children ?? text}
      </AppText>
      {overflows && (
        <Touchable
          aria-expanded={isExpanded}
          hitSlop={spacing.md}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}>
          <AppText variant="bodyStrong" color="accent">
            {isExpanded ? t('common.less') : t('common.more')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start'},
});

export default ExpandableText;
