import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

export type TextDraft = {text: string; idempotencyKey: string};

const createDraft = (text = ''): TextDraft => ({
  text,
  idempotencyKey: generateUuid(),
});

/** Each text has its own key, so sending the same text again cannot duplicate it. */
export const useTextDraft = () => {
  const [draft, setDraft] = useState(createDraft);

  return {
    draft,
    setText: (text: string) => setDraft(createDraft(text)),
    /** Keeps text that the user typed while `sentDraft` was being sent. */
    clearDraft: (sentDraft: TextDraft) =>
      setDraft(current => (current === sentDraft ? createDraft() : current)),
  };
};
