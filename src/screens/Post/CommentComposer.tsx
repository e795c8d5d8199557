import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import DiscardChangesPrompt from '../../components/ui/form/DiscardChangesPrompt';
import {useCreateComment} from '../../hooks/useComments';
import {
  useDirtySignal,
  type DirtySignalProps,
} from '../../hooks/useDirtySignal';
import {useConfirmText} from '../../hooks/useFlaggedTerms';
import {useTextDraft} from '../../hooks/useTextDraft';
import CommentInput from './CommentInput';

type Props = DirtySignalProps & {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: () => void;
};

const CommentComposer = ({postId, inputRef, onSent, onDirtyChange}: Props) => {
  const {t} = useTranslation();
  const confirmText = useConfirmText();
  const {draft, setText, clearDraft} = useTextDraft();
  const creation = useCreateComment(postId, sentDraft => {
    clearDraft(sentDraft);
    onSent();
  });
  const isDirty = draft.text.trim() !== '';
  useDirtySignal(isDirty, onDirtyChange);

  return (
    <>
      <CommentInput
        ref={inputRef}
        text={draft.text}
        onChangeText={setText}
        submitButton={{
          icon: 'send-horizontal',
          label: t('posts.comments.send'),
          loading: creation.isPending,
          onPress: () => confirmText(draft.text, () => creation.mutate(draft)),
        }}
      />
      <DiscardChangesPrompt hasUnsavedChanges={isDirty} />
    </>
  );
};

export default CommentComposer;
