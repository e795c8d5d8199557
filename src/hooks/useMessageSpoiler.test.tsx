import {screen} from '@testing-library/react-native';

import {buildViewerPage} from '../../dev/api/fixtures/readings';
import {renderClubChat, storeMessage} from '../../dev/testing/chat';
import {api} from '../../dev/testing/renderApp';

const renderSpoiler = (overrides: {isReached: boolean}) => {
  api.setRoute('getViewerPage', () =>
    buildViewerPage({page: 180, isApproximate: true, ...overrides}),
  );
  storeMessage({
    text: 'The ending',
    isSpoiler: true,
    spoilerBookId: 'book',
    spoilerPage: 240,
    spoilerPageCount: 400,
  });
  return renderClubChat();
};

it('labels a later spoiler with the page of the user’s edition', async () => {
  await renderSpoiler({isReached: false});

  expect(await screen.findByText('About p. ~180')).toBeOnTheScreen();
  expect(screen.queryByText('The ending')).toBeNull();
});

it('shows a spoiler whose page the user has reached', async () => {
  await renderSpoiler({isReached: true});

  expect(await screen.findByText('The ending')).toBeOnTheScreen();
});
