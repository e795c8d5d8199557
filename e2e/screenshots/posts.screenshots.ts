import {getDiscoverFeed} from '../../src/services/api/generated/sdk.gen';
import type {Post} from '../../src/services/api/generated/types.gen';
import {pickPhotos} from '../support/photos';
import {API_URL} from '../support/stack';
import {captureScreen} from './support/captureScreen';
import {suspendUploads} from './support/uploads';

type Step = NonNullable<Parameters<typeof captureScreen>[1]['steps']>;
type ApiContext = Pick<Parameters<Step>[0], 'client'>;

const hasFourPhotos = (post: Post) => post.photos.length === 4;

const findSeededPost = async (
  {client}: ApiContext,
  isMatch: (post: Post) => boolean,
) =>
  (await getDiscoverFeed({client, query: {limit: 100}})).data.items.find(
    isMatch,
  )!;

const linkToPost =
  (isMatch: (post: Post) => boolean) => async (context: ApiContext) =>
    `/posts/${(await findSeededPost(context, isMatch)).id}`;

const linkToDiscussedPost = linkToPost(post => post.commentCount > 4);

const writeText: Step = ({page, t}) =>
  page
    .getByLabel(t('posts.composer.text'))
    .fill('Son yirmi sayfayı vapurda okudum, inmeyi unutuyordum.');

const writePhotoDraft: Step = async context => {
  const {page, t} = context;
  const {photos} = await findSeededPost(context, hasFourPhotos);
  const files = photos.map(async ({key, feedUrl}) => ({
    name: `${key}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await (await page.request.get(feedUrl)).body(),
  }));
  await writeText(context);
  await pickPhotos(
    page.getByLabel(t('photos.pickFromGallery')),
    await Promise.all(files),
  );
  await page.getByLabel(t('photos.removeAt', {position: 4})).waitFor();
};

const pressPublish: Step = ({page, t}) =>
  page
    .getByRole('button', {name: t('posts.composer.publish'), exact: true})
    .click();

captureScreen('feed', {
  link: '/feed',
  request: '/feed',
  treatments: [
    'loading',
    'error',
    'offline',
    'suspended',
    'loading-next-page',
    'failed-next-page',
    'longest-text',
    'large-text',
  ],
});

captureScreen('feed-empty', {user: 'new', link: '/feed'});

captureScreen('discover', {
  user: 'new',
  link: '/feed',
  steps: ({page, t}) =>
    page.getByRole('tab', {name: t('posts.feed.discover')}).click(),
  request: '/discover',
  treatments: ['empty', 'longest-text', 'large-text'],
});

captureScreen('feed-hidden-content', {
  link: '/feed',
  prepare: async context => {
    const items = [
      await findSeededPost(context, post => post.isSpoiler),
      {...(await findSeededPost(context, hasFourPhotos)), state: 'removed'},
    ];
    const post = await findSeededPost(
      context,
      ({photos}) => photos.length === 3,
    );
    items.push({...post, author: {...post.author, isDeleted: true}});
    await context.page.route(`${API_URL}/feed`, route =>
      route.fulfill({json: {items, nextCursor: null}}),
    );
  },
});

captureScreen('feed-new-posts', {
  link: '/feed',
  steps: async context => {
    const {page, t} = context;
    const items = [
      {
        ...(await findSeededPost(context, hasFourPhotos)),
        createdAt: new Date(),
      },
    ];
    await page.route(`${API_URL}/feed?limit=1`, route =>
      route.fulfill({json: {items, nextCursor: null}}),
    );
    await page.getByRole('article').first().waitFor();
    await page.context().setOffline(true);
    await page.getByText(t('offline.title')).waitFor();
    await page.context().setOffline(false);
    await page.getByText(t('posts.feed.newPosts')).waitFor();
  },
});

captureScreen('feed-pending-post', {
  link: '/composer',
  steps: async context => {
    await writePhotoDraft(context);
    await context.page.context().setOffline(true);
    await pressPublish(context);
    await context.page.getByText(context.t('offline.outbox.pending')).waitFor();
  },
});

captureScreen('feed-uploading', {
  user: 'new',
  link: '/composer',
  prepare: ({page}) => page.addInitScript(suspendUploads),
  steps: async context => {
    await writePhotoDraft(context);
    await pressPublish(context);
    await context.page
      .getByText(context.t('offline.outbox.uploading'))
      .scrollIntoViewIfNeeded();
  },
});

captureScreen('feed-refused-post', {
  link: '/composer',
  prepare: ({page}) =>
    page.route(`${API_URL}/posts`, route =>
      route.fulfill({status: 403, json: {code: 'members_only'}}),
    ),
  steps: async context => {
    await writeText(context);
    await pressPublish(context);
    await context.page
      .getByRole('button', {name: context.t('common.edit'), exact: true})
      .waitFor();
  },
});

captureScreen('detail', {
  link: linkToDiscussedPost,
  request: '/posts/*',
  treatments: [
    'loading',
    'error',
    'offline',
    'not-found',
    'suspended',
    'longest-text',
    'large-text',
  ],
});

captureScreen('detail-photos', {
  link: linkToPost(hasFourPhotos),
  request: '/posts/*/comments',
  treatments: ['empty', 'loading', 'error', 'failed-next-page'],
});

captureScreen('detail-no-comments', {
  link: linkToPost(post => post.commentCount === 0 && post.book !== null),
});

captureScreen('detail-spoiler', {
  link: linkToPost(post => post.isSpoiler),
  treatments: ['large-text'],
});

captureScreen('detail-forbidden', {
  link: linkToDiscussedPost,
  prepare: ({page}) =>
    page.route(`${API_URL}/posts/*/comments`, route =>
      route.fulfill({status: 403, json: {code: 'members_only'}}),
    ),
});

captureScreen('detail-comment-editor', {
  link: linkToPost(post => post.isSpoiler),
  steps: async ({page, t}) => {
    await page.getByRole('button', {name: t('posts.spoiler.title')}).click();
    await page.getByLabel(t('posts.comments.menuLabel')).first().click();
    await page.getByRole('button', {name: t('common.edit')}).click();
  },
});

captureScreen('detail-menu', {
  link: linkToDiscussedPost,
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('posts.menu.label')}).click(),
});

captureScreen('detail-mention', {
  link: linkToDiscussedPost,
  steps: async ({page, t}) => {
    await page.getByLabel(t('posts.comments.input')).pressSequentially('@e');
    await page.getByRole('button', {name: '@emrecelik'}).waitFor();
  },
});

captureScreen('photo-viewer', {
  link: linkToPost(hasFourPhotos),
  steps: ({page, t}) =>
    page
      .getByRole('button', {
        name: t('photos.position', {position: 3, total: 4}),
      })
      .click(),
});

captureScreen('composer', {
  link: '/composer',
  treatments: ['offline', 'suspended'],
});

captureScreen('composer-over-limit', {
  link: '/composer',
  steps: ({page, t}) =>
    page
      .getByLabel(t('posts.composer.text'))
      .fill('Bir sayfa daha. '.repeat(126)),
});

captureScreen('composer-review', {
  link: async ({findId}) =>
    `/composer?kind=review&bookId=${await findId('/books?q=Kürk Mantolu Madonna')}`,
  steps: writeText,
  treatments: ['longest-text', 'large-text'],
});

captureScreen('composer-book-required', {
  link: '/composer?kind=review',
  steps: async context => {
    await writeText(context);
    await pressPublish(context);
  },
});

captureScreen('composer-photos', {
  link: '/composer',
  steps: async context => {
    await writePhotoDraft(context);
    await context.page
      .getByLabel(context.t('posts.composer.markSpoiler'))
      .click();
    await context.page.getByLabel(context.t('photos.takePhoto')).click();
  },
});

captureScreen('composer-book-picker', {
  link: '/composer',
  steps: ({page, t}) => page.getByLabel(t('posts.composer.addBook')).click(),
  request: '/users/*/shelf',
  treatments: ['empty'],
});

captureScreen('composer-edit', {
  link: async context =>
    `/composer?postId=${(await findSeededPost(context, post => post.author.handle === 'elifokur')).id}`,
  request: '/posts/*',
  treatments: ['loading', 'error', 'not-found'],
});

captureScreen('composer-audience', {
  link: '/composer',
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('posts.composer.everyone')}).click(),
  treatments: ['longest-text', 'large-text'],
});

captureScreen('composer-draft-prompt', {
  link: '/composer',
  steps: async context => {
    await writeText(context);
    await context.page
      .getByRole('button', {name: context.t('common.cancel')})
      .click();
  },
});

captureScreen('composer-camera-denied', {
  link: '/composer',
  prepare: ({page}) => page.context().grantPermissions([]),
  steps: ({page, t}) => page.getByLabel(t('photos.takePhoto')).click(),
});
