import {Image, StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {useImageSource} from '../../hooks/useImageSource';
import Icon from '../ui/Icon';

type Props = {url: string};

/** Fills its parent, with a plain background while loading and an icon on failure. */
const PhotoImage = ({url}: Props) => {
  const {colors} = useAppTheme();
  const imageProps = useImageSource(url);

  return (
    <View aria-hidden style={[styles.frame, {backgroundColor: colors.border}]}>
      {imageProps ? (
        <Image {...imageProps} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-off" size={28} color="textSecondary" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default PhotoImage;
