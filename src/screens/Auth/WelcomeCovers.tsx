import {StyleSheet, View} from 'react-native';

import GeneratedCover from '../../components/books/GeneratedCover';
import {illustrationCovers} from '../../components/books/illustrationCovers';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import VerticalGradient from '../../components/ui/VerticalGradient';
import {useAppTheme} from '../../context/ThemeContext';

const COVER_WIDTH = 112;

// Alternating lengths stagger the columns, since each is centered vertically.
const COLUMNS = [
  ['mountains', 'rings', 'arches', 'sunrise'],
  ['tiles', 'sailboat', 'waves', 'arches', 'mountains'],
  ['mountains', 'sunrise', 'cypresses', 'tiles'],
  ['waves', 'arches', 'rings', 'sailboat', 'sunrise'],
  ['cypresses', 'tiles', 'mountains', 'waves'],
  ['rings', 'sailboat', 'waves', 'arches', 'cypresses'],
] as const;

/** A tilted grid of covers that takes the height left by its siblings. */
const WelcomeCovers = () => {
  const {colors} = useAppTheme();

  return (
    <View aria-hidden style={styles.container}>
      <Row
        gap="md"
        justify="center"
        style={[StyleSheet.absoluteFill, styles.grid]}>
        {COLUMNS.map((names, index) => (
          <Column key={index} gap="md">
            {names.map(name => (
              <GeneratedCover
                key={name}
                {...illustrationCovers[name]}
                width={COVER_WIDTH}
              />
            ))}
          </Column>
        ))}
      </Row>
      <VerticalGradient
        color={colors.background}
        style={[styles.fade, styles.topFade]}
      />
      <VerticalGradient
        color={colors.background}
        topOpacity={0}
        bottomOpacity={1}
        style={[styles.fade, styles.bottomFade]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, minHeight: 140, overflow: 'hidden'},
  grid: {transform: [{rotate: '-9deg'}]},
  fade: {position: 'absolute', left: 0, right: 0},
  topFade: {top: -1, height: '12%'},
  bottomFade: {bottom: -1, height: '36%'},
});

export default WelcomeCovers;
