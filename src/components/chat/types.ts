import type {RefObject} from 'react';

import type {MessageSummary} from '../../services/api/generated/types.gen';
import type {DisplayMessage} from './messageRows';

/** A ref, so that memoized rows do not render again when a handler changes. */
export type MessageActionsRef = RefObject<{
  openMenu: (message: DisplayMessage) => void;
  openReactions: (message: DisplayMessage) => void;
  startReply: (message: MessageSummary) => void;
  scrollToMessage: (message: MessageSummary) => void;
}>;
