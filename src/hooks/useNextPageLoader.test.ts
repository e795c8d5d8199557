import {act, renderHook} from '@testing-library/react-native';

import {useNextPageLoader} from './useNextPageLoader';

it('defers the next page until a running refetch has finished', () => {
  const query = {
    hasNextPage: true,
    isFetching: true,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: jest.fn(),
  };
  const {result, rerender} = renderHook(useNextPageLoader, {
    initialProps: query,
  });

  act(() => result.current());
  expect(query.fetchNextPage).not.toHaveBeenCalled();

  rerender({...query, isFetching: false});
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

it('requests the next page again after a refetch has cancelled it', () => {
  const query = {
    hasNextPage: true,
    isFetching: true,
    isFetchingNextPage: true,
    isFetchNextPageError: false,
    fetchNextPage: jest.fn(),
  };
  const {result, rerender} = renderHook(useNextPageLoader, {
    initialProps: query,
  });
  act(() => result.current());

  rerender({...query, isFetchingNextPage: false});
  rerender({...query, isFetchingNextPage: false, isFetching: false});

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
