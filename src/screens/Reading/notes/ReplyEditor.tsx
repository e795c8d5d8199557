import {useState} from 'react';

import {
  useDirtySignal,
  type DirtySignalProps,
} from '../../../hooks/useDirtySignal';
import {useUpdateReply} from '../../../hooks/useNoteReplies';
import type {NoteReply} from '../../../services/api/generated/types.gen';
import ReplyInput from './ReplyInput';

type Props = DirtySignalProps & {
  reply: NoteReply;
  clubId?: string;
  onSaved: () => void;
};

const ReplyEditor = ({reply, clubId, onSaved, onDirtyChange}: Props) => {
  const [text, setText] = useState(reply.text);
  const update = useUpdateReply(reply.id);
  useDirtySignal(text !== reply.text, onDirtyChange);

  return (
    <ReplyInput
      isEditing
      clubId={clubId}
      text={text}
      isSubmitting={update.isPending}
      onChangeText={setText}
      onSubmit={() => update.mutate(text, {onSuccess: onSaved})}
    />
  );
};

export default ReplyEditor;
