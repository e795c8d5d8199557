import {noop} from '@tanstack/react-query';

import {
  enqueuePost,
  retryOutboxItem,
  useOutboxStore,
} from '../../stores/outboxStore';
import {ApiError} from '../api/ApiError';
import {createPost, deletePost, updatePost} from '../api/generated/sdk.gen';
import {uploadPhoto} from '../api/uploadPhoto';
import {updateOutboxItem} from './outboxItem';
import {sendPost} from './sendPost';

jest.mock('../api/generated/sdk.gen');
jest.mock('../api/uploadPhoto');

const conflict = {status: 409, code: 'post_already_published', message: ''};

const getItem = () => useOutboxStore.getState().items[0];
const discardItem = () => useOutboxStore.setState({items: []});
const buildContent = (text, photos = []) => ({
  fields: {kind: 'thought', text},
  photos,
});
const editItem = () => enqueuePost(buildContent('Revised'), getItem().id);
const sendItem = () =>
  sendPost(getItem(), {store: useOutboxStore, onProgress: noop});

beforeEach(() => {
  jest.resetAllMocks();
  useOutboxStore.unload();
  createPost.mockResolvedValue({data: {id: 'post-1', text: 'Original'}});
});

it('applies an edit to the post that an earlier attempt created', async () => {
  updatePost.mockImplementation(async ({path, body}) => ({
    data: {id: path.postId, ...body},
  }));
  await enqueuePost(buildContent('Original'));
  await editItem();

  expect(await sendItem()).toMatchObject({id: 'post-1', text: 'Revised'});
});

it('stops uploading the photos of a discarded post', async () => {
  await enqueuePost(buildContent('Text', [{fileName: 'a'}, {fileName: 'b'}]));
  uploadPhoto.mockImplementation(async () => {
    discardItem();
    return {key: 'key-1'};
  });

  await sendItem();

  expect(uploadPhoto).toHaveBeenCalledTimes(1);
  expect(createPost).not.toHaveBeenCalled();
});

it('deletes a post that was discarded while it was being created', async () => {
  await enqueuePost(buildContent('Original'));
  createPost.mockImplementation(async () => {
    discardItem();
    return {data: {id: 'post-1'}};
  });

  await sendItem();

  expect(deletePost).toHaveBeenCalledWith({path: {postId: 'post-1'}});
});

describe('when the server answers post_already_published', () => {
  beforeEach(async () => {
    createPost.mockRejectedValue(new ApiError(conflict));
    await enqueuePost(buildContent('Original'));
  });

  it('drops an unedited post', async () => {
    expect(await sendItem()).toBeNull();
  });

  it('reports the refusal of an edited post', async () => {
    await editItem();

    await expect(sendItem()).rejects.toMatchObject({code: conflict.code});
  });

  it.each([
    ['retry', retryOutboxItem],
    ['edit', editItem],
  ])('gives the next %s a new idempotency key', async (_name, requeueItem) => {
    const {id} = getItem();
    await updateOutboxItem(useOutboxStore, id, {error: conflict});

    await requeueItem(id);

    expect(getItem().id).not.toBe(id);
  });
});
