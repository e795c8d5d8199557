import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import {usePhotoPicker} from '../../hooks/usePhotoPicker';
import type {Club} from '../../services/api/generated/types.gen';
import {updateMessageDraft} from '../../stores/chatStore';
import {isClubAdmin} from '../../utils/clubMembership';
import BookPickerSheet from '../books/BookPickerSheet';
import PhotoPermissionSheet from '../photos/PhotoPermissionSheet';
import ActionSheet from '../ui/ActionSheet';
import IconButton from '../ui/IconButton';
import SpoilerSheet from './SpoilerSheet';
import {useSetAttachment} from './useSetAttachment';

type Props = {channel: string; club?: Club};

const AttachmentButton = ({channel, club}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const bookPicker = useDisclosure();
  const spoilerSheet = useDisclosure();
  const setAttachment = useSetAttachment(channel);
  const photoPicker = usePhotoPicker(([photo]) => setAttachment({photo}));

  return (
    <>
      <IconButton
        variant="round"
        icon="plus"
        label={t('chat.composer.attach')}
        loading={photoPicker.isPicking}
        onPress={menu.open}
      />
      <ActionSheet
        title={t('chat.composer.attach')}
        visible={menu.isOpen}
        onClose={menu.close}
        actions={[
          {
            icon: 'book-open',
            label: t('chat.composer.shareBook'),
            onPress: bookPicker.open,
          },
          {
            icon: 'image',
            label: t('photos.pickFromGallery'),
            onPress: photoPicker.pickFromGallery,
          },
          {
            icon: 'camera',
            label: t('photos.takePhoto'),
            onPress: photoPicker.takePhoto,
          },
          club !== undefined &&
            isClubAdmin(club) && {
              icon: 'vote',
              label: t('polls.start'),
              onPress: () =>
                navigation.navigate('PollEditor', {clubId: club.id}),
            },
          {
            icon: 'eye-off',
            label: t('posts.composer.markSpoiler'),
            onPress: spoilerSheet.open,
          },
        ]}
      />
      <PhotoPermissionSheet picker={photoPicker} />
      <BookPickerSheet
        visible={bookPicker.isOpen}
        onClose={bookPicker.close}
        onSelect={book => setAttachment({book})}
      />
      <SpoilerSheet
        defaultBookTitle={club?.currentReading?.book.title}
        visible={spoilerSheet.isOpen}
        onClose={spoilerSheet.close}
        onSubmit={spoiler => updateMessageDraft(channel, {spoiler})}
      />
    </>
  );
};

export default memo(AttachmentButton);
