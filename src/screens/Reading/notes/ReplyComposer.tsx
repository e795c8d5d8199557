import DiscardChangesPrompt from '../../../components/ui/form/DiscardChangesPrompt';
import {useCreateReply} from '../../../hooks/useNoteReplies';
import {useTextDraft} from '../../../hooks/useTextDraft';
import ReplyInput from './ReplyInput';

type Props = {noteId: string; onSent: () => void};

const ReplyComposer = ({noteId, onSent}: Props) => {
  const {draft, setText, clearDraft} = useTextDraft();
  const creation = useCreateReply(noteId, sentDraft => {
    clearDraft(sentDraft);
    onSent();
  });

  return (
    <>
      <ReplyInput
        text={draft.text}
        isSubmitting={creation.isPending}
        onChangeText={setText}
        onSubmit={() => creation.mutate(draft)}
      />
      <DiscardChangesPrompt hasUnsavedChanges={draft.text.trim() !== ''} />
    </>
  );
};

export default ReplyComposer;
