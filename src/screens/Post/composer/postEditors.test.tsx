import {screen, waitFor} from '@testing-library/react-native';

import {buildPhoto} from '../../../../dev/api/fixtures/photos';
import {buildPost, buildPostAuthor} from '../../../../dev/api/fixtures/posts';
import {typePostText} from '../../../../dev/testing/composer';
import {pressButton} from '../../../../dev/testing/interactions';
import {api, renderApp, restartApp} from '../../../../dev/testing/renderApp';

describe('a published post', () => {
  const openEditor = async () => {
    const author = buildPostAuthor(api.records.currentUser);
    api.records.posts.push(
      buildPost({author, photos: [buildPhoto('first'), buildPhoto('second')]}),
    );
    await renderApp();
    await pressButton('Post options');
    await pressButton('Edit');
  };

  it('shows its new text and the edited mark in the feed', async () => {
    await openEditor();
    await typePostText('Revised');

    await pressButton('Save');

    expect(await screen.findByText('Revised')).toBeOnTheScreen();
    expect(screen.getByText(/edited/)).toBeOnTheScreen();
  });

  it('uploads only its new photo', async () => {
    await openEditor();
    await pressButton('Remove photo 1');
    await pressButton('Take a photo');
    await screen.findByRole('button', {name: 'Remove photo 2'});

    await pressButton('Save');

    await waitFor(() =>
      expect(api.records.posts[0]?.photoKeys).toEqual([
        'second',
        api.records.photos[0]?.key,
      ]),
    );
  });

  it('asks before its changes are discarded', async () => {
    await openEditor();
    await typePostText('Revised');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a refused post', () => {
  const openEditor = async () => {
    api.failRoute('createPost', {status: 403, code: 'members_only'});
    const services = await renderApp({link: 'composer'});
    await typePostText('Original');
    await pressButton('Take a photo');
    await screen.findByRole('button', {name: 'Remove photo 1'});
    await pressButton('Post');
    await pressButton('Edit');
    api.resetRoute('createPost');
    return services;
  };

  it('is published with its edited text', async () => {
    await openEditor();
    await typePostText('Revised');

    await pressButton('Post');

    await waitFor(() =>
      expect(api.records.posts).toMatchObject([{text: 'Revised'}]),
    );
  });

  it('keeps a removed photo when the edit is abandoned', async () => {
    const services = await openEditor();
    await pressButton('Remove photo 1');

    await restartApp(services);

    expect(services.photos.storedFileNames.size).toBe(1);
  });
});
