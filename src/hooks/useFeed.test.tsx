import {
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {renderHook} from '@testing-library/react-native';

import {MAX_PERSISTED_PAGES} from '../services/query/persistence';
import {postKeys} from '../services/queryKeys/posts';
import {createRange} from '../utils/numbers';
import {useFeed} from './useFeed';

jest.mock('@react-navigation/native', () => ({useIsFocused: () => false}));

const FEED_KEY = postKeys.feed('following');
const LOADED_PAGE_COUNT = 10;

it.each([
  ['keeps every page while the list is scrolled', true, LOADED_PAGE_COUNT],
  [
    'drops the distant pages on a return to the top',
    false,
    MAX_PERSISTED_PAGES,
  ],
])('%s', (_name, isScrolled, expectedPageCount) => {
  onlineManager.setOnline(false);
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const pageParams = createRange(LOADED_PAGE_COUNT);
  queryClient.setQueryData(FEED_KEY, {
    pages: pageParams.map(() => ({items: []})),
    pageParams,
  });
  const {rerender} = renderHook(
    props => useFeed('following', props.isScrolled),
    {
      initialProps: {isScrolled: true},
      wrapper: ({children}) => (
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      ),
    },
  );

  rerender({isScrolled});

  expect(queryClient.getQueryData(FEED_KEY).pages).toHaveLength(
    expectedPageCount,
  );
});
