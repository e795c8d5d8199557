import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateComment} from '../../hooks/useComments';
import {
  useDirtySignal,
  type DirtySignalProps,
} from '../../hooks/useDirtySignal';
import {useConfirmText} from '../../hooks/useFlaggedTerms';
import type {Comment} from '../../services/api/generated/types.gen';
import CommentInput from './CommentInput';

type Props = DirtySignalProps & {comment: Comment; onSaved: () => void};

const CommentEditor = ({comment, onSaved, onDirtyChange}: Props) => {
  const {t} = useTranslation();
  const confirmText = useConfirmText();
  const [text, setText] = useState(comment.text);
  const update = useUpdateComment(comment.id, onSaved);
  useDirtySignal(text !== comment.text, onDirtyChange);

  return (
    <CommentInput
      autoFocus
      text={text}
      onChangeText={setText}
      submitButton={{
        icon: 'check',
        label: t('common.save'),
        loading: update.isPending,
        onPress: () => confirmText(text, () => update.mutate(text)),
      }}
    />
  );
};

export default CommentEditor;
