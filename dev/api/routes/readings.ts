import {
  buildCheckpoint,
  buildNote,
  buildNoteReply,
  buildReading,
  buildViewerPage,
} from '../fixtures/readings';
import {findRecord, toPage} from '../responses';
import type {Routes} from '../types';

export const readingsRoutes: Routes = {
  listClubReadings: ({records}) => toPage(records.readings),
  listReadingClubs: ({path, records}) =>
    toPage(
      records.clubs.filter(
        club => club.currentReading?.book.id === path.bookId,
      ),
    ),
  startReading: ({path}) => buildReading(path),
  getReading: ({path, records}) => findRecord(records.readings, path.readingId),
  finishReading: ({path, records}) =>
    Object.assign(findRecord(records.readings, path.readingId), {
      finishedAt: new Date().toISOString(),
    }),
  getViewerPage: ({query}) =>
    buildViewerPage({page: Number(query.page), isReached: false}),
  countPassedNotes: () => ({count: 0, readingId: null}),

  listCheckpoints: ({records}) => toPage(records.checkpoints),
  createCheckpoint: ({body, records}) => {
    const checkpoint = buildCheckpoint(body);
    records.checkpoints.push(checkpoint);
    return checkpoint;
  },
  updateCheckpoint: ({path, body, records}) =>
    Object.assign(findRecord(records.checkpoints, path.checkpointId), body),
  deleteCheckpoint: ({path, records}) => {
    records.checkpoints = records.checkpoints.filter(
      ({id}) => id !== path.checkpointId,
    );
  },

  listNotes: ({records}) => toPage(records.notes),
  getNote: ({path, records}) => findRecord(records.notes, path.noteId),
  createNote: ({path, body, records}) => {
    const note = buildNote({...path, ...body});
    records.notes.push(note);
    return note;
  },
  updateNote: ({path, body, records}) =>
    Object.assign(findRecord(records.notes, path.noteId), body),
  deleteNote: ({path, records}) => {
    records.notes = records.notes.filter(({id}) => id !== path.noteId);
  },
  listNoteReplies: ({records}) => toPage(records.noteReplies),
  createNoteReply: ({path, body, records}) => {
    const reply = buildNoteReply({...path, ...body});
    records.noteReplies.push(reply);
    return reply;
  },
  updateNoteReply: ({path, body, records}) =>
    Object.assign(findRecord(records.noteReplies, path.replyId), body),
};
