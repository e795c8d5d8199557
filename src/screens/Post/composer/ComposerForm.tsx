import type {Dispatch, SetStateAction} from 'react';
import {useTranslation} from 'react-i18next';

import BookPickerSheet from '../../../components/books/BookPickerSheet';
import PhotoPermissionSheet from '../../../components/photos/PhotoPermissionSheet';
import MentionSuggestions from '../../../components/posts/MentionSuggestions';
import Button from '../../../components/ui/Button';
import DiscardChangesPrompt from '../../../components/ui/form/DiscardChangesPrompt';
import ModalHeader from '../../../components/ui/ModalHeader';
import ProgressBar from '../../../components/ui/ProgressBar';
import Screen from '../../../components/ui/Screen';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useMentionInput} from '../../../hooks/useMentionInput';
import {usePhotoPicker} from '../../../hooks/usePhotoPicker';
import type {PostDraft} from '../../../stores/draftStore';
import {isTextValid, MAX_POST_LENGTH} from '../../../utils/postLimits';
import ComposerFields from './ComposerFields';
import ComposerToolbar from './ComposerToolbar';
import type {Submission} from './types';
import {useComposerSubmit} from './useComposerSubmit';

type Props = {
  title: string;
  submitLabel: string;
  draft: PostDraft;
  setDraft: Dispatch<SetStateAction<PostDraft>>;
  submission: Submission;
  uploadProgress?: number;
  isAudienceFixed?: boolean;
  hasUnsavedChanges?: boolean;
  onCancel?: () => void;
};

const ComposerForm = ({
  title,
  submitLabel,
  draft,
  setDraft,
  submission,
  uploadProgress,
  isAudienceFixed = false,
  hasUnsavedChanges = false,
  onCancel,
}: Props) => {
  const {t} = useTranslation();
  const {submitDraft, isSubmitting, hasBookError} = useComposerSubmit(
    draft,
    submission,
  );

  // A late autocorrection would otherwise store the published draft again.
  const handleChange = (changes: Partial<PostDraft>) => {
    if (!isSubmitting) {
      setDraft(current => ({...current, ...changes}));
    }
  };

  const bookSheet = useDisclosure();
  const mention = useMentionInput(draft.text, text => handleChange({text}));
  const picker = usePhotoPicker(photos =>
    setDraft(current => ({...current, photos: [...current.photos, ...photos]})),
  );
  const canSubmit =
    isTextValid(draft.text, MAX_POST_LENGTH) && !picker.isPicking;
  const editorProps = {
    draft,
    onChange: handleChange,
    onPickBook: bookSheet.open,
  };

  return (
    <Screen
      scrollable
      header={
        <ModalHeader title={title} onCancel={onCancel}>
          <Button
            size="small"
            label={submitLabel}
            disabled={!canSubmit}
            loading={isSubmitting}
            onPress={submitDraft}
          />
        </ModalHeader>
      }
      footer={
        <>
          {uploadProgress !== undefined && (
            <ProgressBar
              progress={uploadProgress}
              label={t('photos.uploading')}
            />
          )}
          <MentionSuggestions mention={mention} />
          <ComposerToolbar {...editorProps} picker={picker} />
        </>
      }>
      <ComposerFields
        {...editorProps}
        isAudienceFixed={isAudienceFixed}
        hasBookError={hasBookError}
        onSelectionChange={mention.onSelectionChange}
      />
      <BookPickerSheet
        visible={bookSheet.isOpen}
        onClose={bookSheet.close}
        onSelect={book =>
          handleChange({book, rating: book.shelfEntry?.rating ?? null})
        }
      />
      <PhotoPermissionSheet picker={picker} />
      <DiscardChangesPrompt
        hasUnsavedChanges={hasUnsavedChanges && !isSubmitting}
      />
    </Screen>
  );
};

export default ComposerForm;
