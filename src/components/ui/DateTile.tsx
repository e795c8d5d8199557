import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {radius, spacing} from '../../theme/metrics';
import {BAR_MAX_FONT_SCALE} from '../../theme/typography';
import {formatDate, type DateInput} from '../../utils/dates';
import AppText from './AppText';

type Props = {date: DateInput};

const DateTile = ({date}: Props) => {
  const {i18n} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <View
      accessible
      aria-label={formatDate(date, 'dayMonth')}
      style={[styles.tile, {backgroundColor: colors.accentContainer}]}>
      <AppText
        variant="tabLabel"
        color="accent"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {formatDate(date, 'shortMonth').toLocaleUpperCase(i18n.language)}
      </AppText>
      <AppText
        variant="title"
        color="accent"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.day}>
        {formatDate(date, 'day')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    minHeight: 52,
    padding: spacing.xs,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {marginVertical: -2},
});

export default DateTile;
