import {screen} from '@testing-library/react-native';

import {storeEvent} from '../../../dev/testing/clubs';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp, waitForSocket} from '../../../dev/testing/renderApp';

it('announces an "event cancelled" push and opens its event', async () => {
  const event = storeEvent({state: 'cancelled'});
  const {push} = await renderApp({link: 'clubs'});
  await waitForSocket();

  push.emitEventCancelled(event);
  await pressButton(/Event cancelled/);

  expect(
    await screen.findByText('This event was cancelled.'),
  ).toBeOnTheScreen();
});
