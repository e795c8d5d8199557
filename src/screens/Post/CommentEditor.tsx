import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateComment} from '../../hooks/useComments';
import {useConfirmText} from '../../hooks/useFlaggedTerms';
import type {Comment} from '../../services/api/generated/types.gen';
import CommentInput from './CommentInput';

type Props = {comment: Comment; onSaved: () => void};

const CommentEditor = ({comment, onSaved}: Props) => {
  const {t} = useTranslation();
  const confirmText = useConfirmText();
  const [text, setText] = useState(comment.text);
  const update = useUpdateComment(comment.id, onSaved);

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
