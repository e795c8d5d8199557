import DiscardChangesPrompt from '../../../components/ui/form/DiscardChangesPrompt';
import ScreenFooter from '../../../components/ui/ScreenFooter';
import {useCreateReply} from '../../../hooks/useNoteReplies';
import {useReading} from '../../../hooks/useReadings';
import {useTextDraft} from '../../../hooks/useTextDraft';
import type {Note} from '../../../services/api/generated/types.gen';
import ReplyInput from './ReplyInput';

type Props = {noteId: string; note?: Note; onSent: () => void};

/** The screen's footer. It holds the typed text, so a keystroke re-renders no list. */
const ReplyComposer = ({noteId, note, onSent}: Props) => {
  const {data: reading} = useReading(note?.readingId);
  const {draft, setText, clearDraft} = useTextDraft();
  const creation = useCreateReply(noteId, sentDraft => {
    clearDraft(sentDraft);
    onSent();
  });
  const acceptsReplies = note?.state === 'visible' && note.text !== null;
  const isDirty = draft.text.trim() !== '';

  // A block or deletion hides the note, but a typed reply stays on the screen.
  if (!acceptsReplies && !isDirty) {
    return <ScreenFooter />;
  }

  return (
    <ScreenFooter>
      <ReplyInput
        clubId={reading?.clubId}
        text={draft.text}
        isSubmitting={creation.isPending}
        onChangeText={setText}
        onSubmit={() => creation.mutate(draft)}
      />
      <DiscardChangesPrompt hasUnsavedChanges={isDirty} />
    </ScreenFooter>
  );
};

export default ReplyComposer;
