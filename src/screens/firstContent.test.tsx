import {screen} from '@testing-library/react-native';

import {buildBook} from '../../dev/api/fixtures/books';
import {buildShelfImport} from '../../dev/api/fixtures/imports';
import {buildPost} from '../../dev/api/fixtures/posts';
import {buildShelfEntry} from '../../dev/api/fixtures/shelf';
import {api, renderApp} from '../../dev/testing/renderApp';

beforeEach(() => {
  api.records.books.push(
    buildBook({
      id: 'book',
      title: 'Huzur',
      authors: ['Tanpinar'],
      shelfEntry: buildShelfEntry(),
    }),
  );
  api.records.posts.push(buildPost({id: 'post', text: 'A thought'}));
  api.records.shelfImports.push(
    buildShelfImport({id: 'import', state: 'awaiting_confirmation'}),
  );
});

it.each([
  ['feed', 'getFeed', 'A thought'],
  ['posts/post', 'getPost', 'A thought'],
  ['composer?kind=review&bookId=book', 'getBook', 'Huzur'],
  ['library', 'listCollectionBooks', 'Huzur'],
  ['collections/new', 'listCollectionBooks', 'Huzur'],
  ['contributor?name=Tanpinar&role=author', 'listContributorWorks', 'Huzur'],
  ['books/book', 'getBook', 'Huzur'],
  ['shelf', 'listShelfEntries', 'Huzur'],
  ['shelf?userId=other', 'listShelfEntries', 'Huzur'],
  ['shelf-import?importId=import', 'getShelfImport', 'Preview'],
])(
  'shows the content of %s when only %s answers',
  async (link, route, text) => {
    api.hangOtherRoutes(route);

    await renderApp({link});

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);
