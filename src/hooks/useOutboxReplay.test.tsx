import {act, screen, waitFor} from '@testing-library/react-native';

import {enqueueThought} from '../../dev/testing/outbox';
import {api, renderApp, restartApp} from '../../dev/testing/renderApp';
import {ApiError} from '../services/api/ApiError';

const waitForEmptyOutbox = () => screen.findByText('Everything is sent');
const waitForRequest = name =>
  waitFor(() => expect(api.getRequests(name)).not.toEqual([]));
const getIdempotencyKeys = () =>
  api.getRequests('createPost').map(({headers}) => headers['idempotency-key']);

const enqueuePhotoPost = async services => {
  services.photos.setSelectionCount(2);
  const {photos} = await services.photos.pickFromGallery(2);
  await enqueueThought('Hello', photos);
};

beforeEach(() => {
  api.setRoute('uploadMedia', () => ({
    key: `key-${api.getRequests('uploadMedia').length}`,
  }));
});

it('publishes a post that was queued offline before a restart', async () => {
  const services = await renderApp({link: 'outbox', isOnline: false});
  await enqueueThought('Hello');
  await restartApp(services, 'outbox');

  act(() => services.connectivity.setOnline(true));
  await waitForEmptyOutbox();

  expect(api.getRequests('createPost')).toMatchObject([
    {body: {text: 'Hello'}},
  ]);
});

it('repeats the idempotency key after a lost response', async () => {
  api.failRoute('createPost', {status: 0});
  await renderApp({link: 'outbox'});
  await enqueueThought('Hello');
  await waitForRequest('createPost');

  api.resetRoute('createPost');
  await waitForEmptyOutbox();

  expect([...new Set(getIdempotencyKeys())]).toEqual([expect.any(String)]);
});

it('repeats the idempotency key after the app is killed during replay', async () => {
  api.hangRoute('createPost');
  const services = await renderApp({link: 'outbox'});
  await enqueueThought('Hello');
  await waitForRequest('createPost');
  const [key] = getIdempotencyKeys();

  api.resetRoute('createPost');
  await restartApp(services, 'outbox');
  await waitForEmptyOutbox();

  expect(getIdempotencyKeys()).toEqual([key, key]);
});

it('attaches the uploaded photos in order', async () => {
  await enqueuePhotoPost(await renderApp({link: 'outbox'}));

  await waitForEmptyOutbox();

  expect(api.getRequests('createPost')[0].body.photoKeys).toEqual([
    'key-1',
    'key-2',
  ]);
});

it('deletes the photo files of a published post', async () => {
  const services = await renderApp({link: 'outbox'});

  await enqueuePhotoPost(services);
  await waitForEmptyOutbox();

  expect(services.photos.storedFileNames.size).toBe(0);
});

it('does not upload a photo again after a restart', async () => {
  api.hangRoute('createPost');
  const services = await renderApp({link: 'outbox'});
  await enqueuePhotoPost(services);
  await waitForRequest('createPost');

  api.resetRoute('createPost');
  await restartApp(services, 'outbox');
  await waitForEmptyOutbox();

  expect(api.getRequests('uploadMedia')).toHaveLength(2);
});

it('uploads the photos again when their keys have expired', async () => {
  api.setRoute('createPost', () => {
    api.resetRoute('createPost');
    throw new ApiError({
      status: 422,
      code: 'media_not_found',
      message: 'Purged',
    });
  });

  await enqueuePhotoPost(await renderApp({link: 'outbox'}));
  await waitForEmptyOutbox();

  expect(api.getRequests('createPost')[1].body.photoKeys).toEqual([
    'key-3',
    'key-4',
  ]);
});
