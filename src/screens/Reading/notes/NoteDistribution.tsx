import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../../context/ThemeContext';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 32;

type Props = {counts: number[]; position: number};

/** One bar for each part of the book. The parts that the user has entered are colored. */
const NoteDistribution = ({counts, position}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const heightPerNote =
    (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / Math.max(...counts, 1);

  return (
    <View
      accessible
      role="img"
      aria-label={t('readings.notes.distribution')}
      style={styles.strip}>
      {counts.map((count, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: MIN_BAR_HEIGHT + count * heightPerNote,
              backgroundColor:
                index / counts.length < position
                  ? colors.accent
                  : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: {flex: 1, borderRadius: 3},
});

export default NoteDistribution;
