import {QueryClient} from '@tanstack/react-query';

import {
  findCachedEntity,
  removeCachedItems,
  updateCachedEntity,
} from './entityCache';

const firstPost = {id: 'post-1', likeCount: 0, book: {id: 'book-1'}};
const secondPost = {id: 'post-2', likeCount: 0, book: null};

const createCache = () => {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  queryClient.setQueryData(['feed'], {
    pages: [{items: [firstPost, secondPost]}],
  });
  queryClient.setQueryData(['post'], firstPost);
  return queryClient;
};

const getFeedItems = queryClient =>
  queryClient.getQueryData(['feed']).pages[0].items;
const addLike = post => ({...post, likeCount: 1});

describe('updateCachedEntity', () => {
  it('updates the copy in every query', () => {
    const queryClient = createCache();

    updateCachedEntity(queryClient, 'post-1', addLike);

    expect(getFeedItems(queryClient)[0].likeCount).toBe(1);
    expect(queryClient.getQueryData(['post']).likeCount).toBe(1);
  });

  it('keeps the references of untouched objects', () => {
    const queryClient = createCache();

    updateCachedEntity(queryClient, 'post-1', addLike);

    expect(getFeedItems(queryClient)[0].book).toBe(firstPost.book);
    expect(getFeedItems(queryClient)[1]).toBe(secondPost);
  });

  it('leaves an invalidated query invalidated', async () => {
    const queryClient = createCache();
    await queryClient.invalidateQueries();

    updateCachedEntity(queryClient, 'post-1', addLike);

    expect(queryClient.getQueryState(['feed']).isInvalidated).toBe(true);
  });
});

describe('findCachedEntity', () => {
  it('finds a nested entity', () => {
    expect(findCachedEntity(createCache(), 'book-1')).toBe(firstPost.book);
  });

  it('skips a copy without the required field', () => {
    expect(
      findCachedEntity(createCache(), 'book-1', 'description'),
    ).toBeUndefined();
  });
});

describe('removeCachedItems', () => {
  it('removes the matching items from a list', () => {
    const queryClient = createCache();

    removeCachedItems(queryClient, item => item.id === 'post-1');

    expect(getFeedItems(queryClient)).toEqual([secondPost]);
  });

  it('leaves lists outside the query key unchanged', () => {
    const queryClient = createCache();

    removeCachedItems(queryClient, item => item.id === 'post-1', ['discover']);

    expect(getFeedItems(queryClient)).toHaveLength(2);
  });
});
