import {act} from '@testing-library/react-native';

import type {OutboxPhoto} from '../../src/services/outbox/outboxItem';
import {enqueuePost} from '../../src/stores/outboxStore';

export const enqueueThought = (
  text: string,
  photos: OutboxPhoto[] = [],
): Promise<void> =>
  act(() => enqueuePost({fields: {kind: 'thought', text}, photos}));
