import {buildBook} from '../../dev/api/fixtures/books';
import {buildShelfEntry} from '../../dev/api/fixtures/shelf';
import {applyShelfChanges} from './shelfChanges';

const ratedBook = buildBook({
  ratingSum: 7,
  ratingCount: 2,
  ratingDistribution: [0, 1, 0, 0, 1],
  shelfEntry: buildShelfEntry({rating: 2}),
});

it('shelves a newly rated book as read', () => {
  expect(applyShelfChanges(buildBook(), {rating: 4}).shelfEntry?.shelf).toBe(
    'read',
  );
});

it('replaces the previous rating in the totals', () => {
  expect(applyShelfChanges(ratedBook, {rating: 4.5})).toMatchObject({
    ratingSum: 9.5,
    ratingCount: 2,
    ratingDistribution: [0, 0, 0, 0, 2],
  });
});

it('subtracts the rating of a removed entry', () => {
  expect(applyShelfChanges(ratedBook, null)).toMatchObject({
    ratingSum: 5,
    ratingCount: 1,
  });
});

it('is idempotent', () => {
  const changedBook = applyShelfChanges(ratedBook, {rating: 3});

  expect(applyShelfChanges(changedBook, {rating: 3})).toEqual(changedBook);
});
