import {useImperativeHandle, useRef, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import DiscardChangesPrompt from '../../components/ui/form/DiscardChangesPrompt';
import ScreenFooter from '../../components/ui/ScreenFooter';
import {useCreateComment} from '../../hooks/useComments';
import {useConfirmText} from '../../hooks/useFlaggedTerms';
import {useTextDraft} from '../../hooks/useTextDraft';
import CommentInput from './CommentInput';

export type CommentComposerHandle = {
  focus: () => void;
  mentionUser: (handle: string) => void;
};

type Props = {
  ref: Ref<CommentComposerHandle>;
  postId: string;
  acceptsComments: boolean;
  onSent: () => void;
};

/** The screen's footer. It holds the typed text, so a keystroke re-renders no list. */
const CommentComposer = ({ref, postId, acceptsComments, onSent}: Props) => {
  const {t} = useTranslation();
  const confirmText = useConfirmText();
  const inputRef = useRef<TextInput>(null);
  const {draft, setText, clearDraft} = useTextDraft();
  const creation = useCreateComment(postId, sentDraft => {
    clearDraft(sentDraft);
    onSent();
  });
  const isDirty = draft.text.trim() !== '';

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    mentionUser: handle => {
      setText(`${draft.text.trimEnd()} @${handle} `.trimStart());
      inputRef.current?.focus();
    },
  }));

  // A block or removal hides the post, but a typed comment stays on the screen.
  if (!acceptsComments && !isDirty) {
    return <ScreenFooter />;
  }

  return (
    <ScreenFooter>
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
    </ScreenFooter>
  );
};

export default CommentComposer;
