import {fireEvent, screen} from '@testing-library/react-native';
import {Profiler, type ComponentType} from 'react';

import {
  findMessageInput,
  renderClubChat,
  storeMessage,
} from '../../../dev/testing/chat';
import {api} from '../../../dev/testing/renderApp';

const renderedIds = new Set<string>();

function mockProfiledModule(
  id: string,
  {default: Component}: {default: ComponentType<object>},
) {
  return (props: {message?: {id: string}}) => (
    <Profiler
      id={props.message?.id ?? id}
      onRender={renderedId => renderedIds.add(renderedId)}>
      <Component {...props} />
    </Profiler>
  );
}

// MessageBubble is not memoized, so it renders whenever its row does.
jest.mock('./MessageBubble', () =>
  mockProfiledModule('bubble', jest.requireActual('./MessageBubble')),
);
jest.mock('./MessageList', () =>
  mockProfiledModule('list', jest.requireActual('./MessageList')),
);

it('re-renders no list for a keystroke', async () => {
  storeMessage({text: 'Bir'});
  await renderClubChat();
  await screen.findByText('Bir');
  const input = await findMessageInput();
  renderedIds.clear();

  fireEvent.changeText(input, 'a');

  expect(input).toHaveDisplayValue('a');
  expect(renderedIds).toEqual(new Set());
});

it('re-renders no earlier bubble for a new message', async () => {
  const earlierMessage = storeMessage({text: 'Bir'});
  storeMessage({text: 'İki'});
  await renderClubChat();
  await screen.findByText('Bir');
  renderedIds.clear();

  api.emit('message:new', storeMessage({text: 'Üç'}));
  await screen.findByText('Üç');

  expect(renderedIds).not.toContain(earlierMessage.id);
});
