import {useState} from 'react';
import type {TextInputSelectionChangeEvent} from 'react-native';

import {completeMention, findMentionQuery} from '../utils/mentions';

export type MentionInput = {
  /** The text after the `@` at the cursor, or null outside a mention. */
  query: string | null;
  insertMention: (handle: string) => void;
  /** Pass this to the text input. */
  onSelectionChange: (event: TextInputSelectionChangeEvent) => void;
};

/** Connects a controlled text input to `<MentionSuggestions mention={…} />`. */
export const useMentionInput = (
  text: string,
  onChangeText: (text: string) => void,
): MentionInput => {
  const [cursorIndex, setCursorIndex] = useState(Infinity);

  const insertMention = (handle: string) => {
    const completed = completeMention(text, cursorIndex, handle);
    onChangeText(completed.text);
    setCursorIndex(completed.cursorIndex);
  };

  return {
    query: findMentionQuery(text, cursorIndex),
    insertMention,
    onSelectionChange: event => setCursorIndex(event.nativeEvent.selection.end),
  };
};
