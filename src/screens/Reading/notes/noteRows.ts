import type {Note} from '../../../services/api/generated/types.gen';

const MARKER_ROW = {id: 'position-marker'};

export type NoteListRow = Note | typeof MARKER_ROW;

/** Puts the marker before the first later note, or last once every note has loaded. */
export const insertMarker = (
  notes: Note[],
  hasNextPage: boolean,
): NoteListRow[] => {
  const reachedNotes = notes.filter(note => note.viewerPage.isReached);
  const laterNotes = notes.filter(note => !note.viewerPage.isReached);
  return hasNextPage && laterNotes.length === 0
    ? notes
    : [...reachedNotes, MARKER_ROW, ...laterNotes];
};

export const isNote = (row: NoteListRow): row is Note => row !== MARKER_ROW;
