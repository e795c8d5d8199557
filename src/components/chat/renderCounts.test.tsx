import {fireEvent, screen} from '@testing-library/react-native';

import {
  findMessageInput,
  renderClubChat,
  storeMessage,
} from '../../../dev/testing/chat';
import {api} from '../../../dev/testing/renderApp';
import {
  createProfiledComponent as mockProfiledModule,
  renderedIds,
  waitUntilRendersStop,
} from '../../../dev/testing/renderProfiler';

// MessageBubble is not memoized, so it renders whenever its row does.
jest.mock('./MessageBubble', () =>
  mockProfiledModule(
    jest.requireActual('./MessageBubble'),
    props => props.message.id,
  ),
);
jest.mock('./MessageList', () =>
  mockProfiledModule(jest.requireActual('./MessageList')),
);

it('re-renders no list for a keystroke', async () => {
  storeMessage({text: 'Bir'});
  await renderClubChat();
  await screen.findByText('Bir');
  const input = await findMessageInput();
  await waitUntilRendersStop();

  fireEvent.changeText(input, 'a');

  expect(input).toHaveDisplayValue('a');
  expect(renderedIds).toEqual(new Set());
});

it('re-renders no earlier bubble for a new message', async () => {
  const earlierMessage = storeMessage({text: 'Bir'});
  storeMessage({text: 'İki'});
  await renderClubChat();
  await screen.findByText('Bir');
  await waitUntilRendersStop();

  api.emit('message:new', storeMessage({text: 'Üç'}));
  await screen.findByText('Üç');

  expect(renderedIds).not.toContain(earlierMessage.id);
});
