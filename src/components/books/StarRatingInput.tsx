import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';

import {layout} from '../../theme/metrics';
import {formatNumber} from '../../utils/numbers';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stars, {STAR_COUNT} from './Stars';
import {RATING_STEP, useRatingGesture} from './useRatingGesture';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

type Props = {
  value: number | null;
  /** Called once for a tap or a finished drag, and with null for a cleared rating. */
  onChange: (rating: number | null) => void;
  size?: number;
  label?: string;
};

const StarRatingInput = ({value, onChange, size = 32, label}: Props) => {
  const {t} = useTranslation();

  const changeRating = (rating: number | null) => {
    if (rating !== value) {
      onChange(rating);
    }
  };

  const {previewRating, responderProps} = useRatingGesture(size, changeRating);

  const handleAccessibilityAction = ({
    nativeEvent,
  }: AccessibilityActionEvent) => {
    const step =
      nativeEvent.actionName === 'increment' ? RATING_STEP : -RATING_STEP;
    const rating = Math.min((value ?? 0) + step, STAR_COUNT);
    changeRating(rating > 0 ? rating : null);
  };

  return (
    <Row>
      <View
        {...responderProps}
        accessible
        accessibilityRole="adjustable"
        aria-label={label ?? t('common.rating.label')}
        aria-valuetext={
          value === null
            ? t('common.rating.none')
            : t('common.rating.value', {rating: formatNumber(value)})
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.target}>
        <Stars rating={previewRating ?? value ?? 0} size={size} />
      </View>
      <View style={styles.target}>
        {value !== null && (
          <IconButton
            icon="circle-x"
            iconSize={18}
            color="textSecondary"
            label={t('common.rating.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    justifyContent: 'center',
  },
});

export default StarRatingInput;
