import {StyleSheet, View} from 'react-native';

import {useContentWidth} from '../../hooks/useContentWidth';
import {layout} from '../../theme/metrics';
import PhotoCarousel from '../photos/PhotoCarousel';
import type {DisplayPhoto} from '../photos/types';
import AppText from '../ui/AppText';
import ExpandableText from '../ui/ExpandableText';
import MentionText from './MentionText';
import SpoilerGate from './SpoilerGate';

const CARD_BORDER_WIDTH = 1;

type Props = {
  post: {
    id: string;
    text: string;
    isSpoiler?: boolean;
    photos: readonly DisplayPhoto[];
  };
  /** Shows the whole text, larger and selectable. */
  isExpanded?: boolean;
};

/** The text and edge-to-edge photos of a full-width card. */
const PostBody = ({
  post: {id, text, isSpoiler = false, photos},
  isExpanded,
}: Props) => {
  const photoWidth = useContentWidth() - 2 * CARD_BORDER_WIDTH;

  return (
    <SpoilerGate postId={id} isSpoiler={isSpoiler}>
      {isExpanded ? (
        <AppText selectable variant="bodyLarge">
          <MentionText text={text} />
        </AppText>
      ) : (
        <ExpandableText text={text}>
          <MentionText text={text} />
        </ExpandableText>
      )}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {/* The key resets the page when the list recycles this card. */}
          <PhotoCarousel key={id} photos={photos} width={photoWidth} />
        </View>
      )}
    </SpoilerGate>
  );
};

const styles = StyleSheet.create({
  photos: {marginHorizontal: -layout.cardPadding},
});

export default PostBody;
