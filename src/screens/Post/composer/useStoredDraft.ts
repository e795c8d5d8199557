import {useEffect, useState} from 'react';

import {
  storeDraft,
  useDraftStore,
  type PostDraft,
} from '../../../stores/draftStore';

/** Restores the draft that began as `presetDraft`, and stores each change to it. */
export const useStoredDraft = (presetDraft: PostDraft) => {
  const {kind, book, clubId, text} = presetDraft;
  const [draftKey] = useState(() =>
    JSON.stringify([kind, book?.id, clubId, text]),
  );
  const [draft, setDraft] = useState(
    () => useDraftStore.getState().drafts[draftKey] ?? presetDraft,
  );
  const hasContent = draft.text.trim() !== '' || draft.photos.length > 0;

  useEffect(() => {
    storeDraft(draftKey, hasContent ? draft : undefined);
  }, [draft, draftKey, hasContent]);

  return {
    draft,
    setDraft,
    hasContent,
    deleteStoredDraft: () => storeDraft(draftKey, undefined),
  };
};
