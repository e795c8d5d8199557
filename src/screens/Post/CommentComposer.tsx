import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {v4 as generateUuid} from 'uuid';

import DiscardChangesPrompt from '../../components/ui/form/DiscardChangesPrompt';
import {useCreateComment, type CommentDraft} from '../../hooks/useComments';
import {
  useDirtySignal,
  type DirtySignalProps,
} from '../../hooks/useDirtySignal';
import {useConfirmText} from '../../hooks/useFlaggedTerms';
import CommentInput from './CommentInput';

/** Each text has its own key, so sending the same text again cannot duplicate it. */
const createDraft = (text = ''): CommentDraft => ({
  text,
  idempotencyKey: generateUuid(),
});

type Props = DirtySignalProps & {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: () => void;
};

const CommentComposer = ({postId, inputRef, onSent, onDirtyChange}: Props) => {
  const {t} = useTranslation();
  const confirmText = useConfirmText();
  const [draft, setDraft] = useState(createDraft);
  const creation = useCreateComment(postId, sentDraft => {
    setDraft(current => (current === sentDraft ? createDraft() : current));
    onSent();
  });
  const isDirty = draft.text.trim() !== '';
  useDirtySignal(isDirty, onDirtyChange);

  return (
    <>
      <CommentInput
        ref={inputRef}
        text={draft.text}
        onChangeText={text => setDraft(createDraft(text))}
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
