import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';

import ActionSheet from '../../../components/ui/ActionSheet';
import {useServices} from '../../../context/ServicesContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {showToast} from '../../../services/toast';
import {
  EMPTY_DRAFT,
  isLocalPhoto,
  type PostDraft,
} from '../../../stores/draftStore';
import {enqueuePost} from '../../../stores/outboxStore';
import ComposerForm from './ComposerForm';
import {toOutboxContent} from './draftConversions';
import {usePhotoCleanup} from './usePhotoCleanup';
import {useStoredDraft} from './useStoredDraft';

export type ComposerPresets = Partial<
  Pick<PostDraft, 'kind' | 'text' | 'book' | 'clubId'>
>;

const NewPostComposer = ({
  kind = 'thought',
  text = '',
  book = null,
  clubId = null,
}: ComposerPresets) => {
  const {t} = useTranslation();
  const {photos} = useServices();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const draftSheet = useDisclosure();
  const {draft, setDraft, hasContent, deleteStoredDraft} = useStoredDraft({
    ...EMPTY_DRAFT,
    rating: book?.shelfEntry?.rating ?? null,
    kind,
    text,
    book,
    clubId,
  });
  usePhotoCleanup(draft.photos, draft.photos);

  // A repeated submission replaces the queued item instead of adding a second one.
  const [outboxItemId] = useState(() => generateUuid());
  const submission = useMutation({
    mutationFn: (submittedDraft: PostDraft) =>
      enqueuePost(toOutboxContent(submittedDraft), outboxItemId),
    onSuccess: async () => {
      await deleteStoredDraft();
      if (!isOnline) {
        showToast({message: t('posts.composer.queued')});
      }
    },
  });

  const handleDeleteDraft = async () => {
    await deleteStoredDraft();
    draft.photos
      .filter(isLocalPhoto)
      .forEach(photo => photos.deletePhoto(photo));
    navigation.goBack();
  };

  return (
    <>
      <ComposerForm
        title={t('posts.composer.newTitle')}
        submitLabel={t('posts.composer.publish')}
        draft={draft}
        setDraft={setDraft}
        submission={submission}
        onCancel={hasContent ? draftSheet.open : undefined}
      />
      <ActionSheet
        visible={draftSheet.isOpen}
        title={t('posts.composer.draftTitle')}
        onClose={draftSheet.close}
        actions={[
          {
            icon: 'notebook-pen',
            label: t('posts.composer.saveDraft'),
            description: t('posts.composer.saveDraftHint'),
            onPress: navigation.goBack,
          },
          {
            icon: 'trash',
            label: t('posts.composer.deleteDraft'),
            destructive: true,
            onPress: handleDeleteDraft,
          },
          {
            icon: 'pencil',
            label: t('common.form.keepEditing'),
            onPress: draftSheet.close,
          },
        ]}
      />
    </>
  );
};

export default NewPostComposer;
