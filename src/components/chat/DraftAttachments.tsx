import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import {useSpoilerLabel} from '../../hooks/useMessagePreview';
import {updateMessageDraft, useMessageDraft} from '../../stores/chatStore';
import {radius, spacing} from '../../theme/metrics';
import BookLabel from '../books/BookLabel';
import PhotoImage from '../photos/PhotoImage';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import IconLabel from '../ui/IconLabel';
import Row from '../ui/Row';
import QuotedMessage from './QuotedMessage';
import {useSetAttachment} from './useSetAttachment';

type RowProps = PropsWithChildren<{removeLabel: string; onRemove: () => void}>;

const RemovableRow = ({removeLabel, onRemove, children}: RowProps) => (
  <Row>
    <Column flex paddingX="xs">
      {children}
    </Column>
    <IconButton
      icon="x"
      iconSize={20}
      color="textSecondary"
      label={removeLabel}
      onPress={onRemove}
    />
  </Row>
);

type Props = {channel: string};

/** What the draft carries beside its text: a quote, an attachment and a spoiler mark. */
const DraftAttachments = ({channel}: Props) => {
  const {t} = useTranslation();
  const {photos} = useServices();
  const {replyTo, photo, book, spoiler} = useMessageDraft(channel);
  const setAttachment = useSetAttachment(channel);
  const spoilerLabel = useSpoilerLabel(spoiler?.page ?? null);

  if (!replyTo && !photo && !book && !spoiler) {
    return null;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.list}
      contentContainerStyle={styles.content}>
      {replyTo && (
        <RemovableRow
          removeLabel={t('chat.composer.cancelReply')}
          onRemove={() => updateMessageDraft(channel, {replyTo: null})}>
          <QuotedMessage message={replyTo} />
        </RemovableRow>
      )}
      {photo && (
        <RemovableRow
          removeLabel={t('photos.remove')}
          onRemove={() => setAttachment({})}>
          <View style={styles.thumbnail}>
            <PhotoImage url={photos.getPhotoUri(photo)} />
          </View>
        </RemovableRow>
      )}
      {book && (
        <RemovableRow
          removeLabel={t('chat.composer.removeBook')}
          onRemove={() => setAttachment({})}>
          <BookLabel book={book} coverWidth={36} />
        </RemovableRow>
      )}
      {spoiler && (
        <RemovableRow
          removeLabel={t('posts.composer.unmarkSpoiler')}
          onRemove={() => updateMessageDraft(channel, {spoiler: null})}>
          <IconLabel icon="eye-off" color="warning" label={spoilerLabel} />
        </RemovableRow>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: {maxHeight: 164},
  content: {gap: spacing.xs},
  thumbnail: {
    width: 56,
    height: 56,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
});

export default DraftAttachments;
