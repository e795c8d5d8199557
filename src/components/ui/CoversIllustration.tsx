import {StyleSheet, View} from 'react-native';

import GeneratedCover from '../books/GeneratedCover';
import {illustrationCovers} from '../books/illustrationCovers';

const CoversIllustration = () => (
  <View style={styles.illustration}>
    <View style={styles.left}>
      <GeneratedCover {...illustrationCovers.waves} width={78} />
    </View>
    <View style={styles.right}>
      <GeneratedCover {...illustrationCovers.mountains} width={78} />
    </View>
    <GeneratedCover {...illustrationCovers.sunrise} width={92} />
  </View>
);

const styles = StyleSheet.create({
  illustration: {width: 236, height: 144, alignItems: 'center'},
  left: {
    position: 'absolute',
    top: 18,
    left: 12,
    transform: [{rotate: '-12deg'}],
  },
  right: {
    position: 'absolute',
    top: 18,
    right: 12,
    transform: [{rotate: '12deg'}],
  },
});

export default CoversIllustration;
