import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildReport} from '../../../dev/api/fixtures/moderation';
import {buildPost} from '../../../dev/api/fixtures/posts';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp, waitForSocket} from '../../../dev/testing/renderApp';

const renderFeed = async () => {
  const post = buildPost({text: 'An insult'});
  api.records.posts.push(post);
  const services = await renderApp();
  await screen.findByText(post.text);
  return {post, services};
};

const fillReport = async () => {
  await pressButton('Post options');
  await pressButton('Report');
  fireEvent.press(await screen.findByRole('radio', {name: 'Harassment'}));
  fireEvent.changeText(screen.getByLabelText(/^Note/), 'Again');
};

describe('reporting', () => {
  it('sends the reason and the note', async () => {
    const {post} = await renderFeed();
    await fillReport();

    await pressButton('Send report');

    await screen.findByText('Thanks for telling us');
    expect(api.getRequests('createReport')[0].body).toEqual({
      targetType: 'post',
      targetId: post.id,
      reason: 'harassment',
      note: 'Again',
    });
  });

  it('says when the target was already reported', async () => {
    api.setRoute('createReport', () => buildReport({alreadyReported: true}));
    await renderFeed();
    await fillReport();

    await pressButton('Send report');

    expect(
      await screen.findByText('You already reported this'),
    ).toBeOnTheScreen();
  });

  it('keeps the note when the server refuses', async () => {
    api.failRoute('createReport', {status: 429, code: 'report_limit_reached'});
    await renderFeed();
    await fillReport();

    await pressButton('Send report');

    await screen.findByText(/20 reports in 24 hours/);
    expect(screen.getByDisplayValue('Again')).toBeOnTheScreen();
  });

  it('asks before it discards a note', async () => {
    await renderFeed();
    await fillReport();

    await pressButton('Close');

    expect(
      await screen.findByRole('button', {name: 'Keep editing'}),
    ).toBeOnTheScreen();
  });

  it('offers to block the author afterwards', async () => {
    const {post} = await renderFeed();
    await fillReport();
    await pressButton('Send report');

    await pressButton('Block');

    await screen.findByText(`@${post.author.handle} is blocked`);
    expect(api.getRequests('blockUser')[0].path).toEqual({
      userId: post.authorId,
    });
  });
});

describe('blocking', () => {
  it('removes cached posts without waiting for a refetch', async () => {
    const {post} = await renderFeed();
    api.hangRoute('getFeed');

    await pressButton('Post options');
    await pressButton(/^Block/);

    await screen.findByText(`@${post.author.handle} is blocked`);
    await waitFor(() =>
      expect(
        screen.queryAllByText(post.text, {includeHiddenElements: true}),
      ).toHaveLength(0),
    );
  });

  it('removes cached posts when the other user blocks', async () => {
    const {post} = await renderFeed();
    api.hangRoute('getFeed');
    await waitForSocket();

    api.emit('block:changed', {userId: post.authorId, isBlocked: true});

    await waitFor(() =>
      expect(screen.queryByText(post.text)).not.toBeOnTheScreen(),
    );
  });

  it('keeps a typed comment when a block hides its post', async () => {
    const post = buildPost();
    api.records.posts.push(post);
    await renderApp({link: `posts/${post.id}`});
    fireEvent.changeText(
      await screen.findByLabelText('Your comment'),
      'Unsent',
    );
    await waitForSocket();

    api.records.posts = [];
    api.emit('block:changed', {userId: post.authorId, isBlocked: true});

    await screen.findByText('This post is gone');
    expect(screen.getByDisplayValue('Unsent')).toBeOnTheScreen();
  });
});

describe('flagged terms', () => {
  const submitFlaggedPostOffline = async () => {
    api.records.flaggedTerms.push('aptal');
    const {services} = await renderFeed();
    act(() => services.connectivity.setOnline(false));
    await pressButton('New post');
    fireEvent.changeText(await screen.findByLabelText('Post text'), 'APTAL!');
    await pressButton('Post');
    await screen.findByText('Want to take another look?');
    return services;
  };

  it('returns to the text when the writer reconsiders', async () => {
    await submitFlaggedPostOffline();

    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('APTAL!')).toBeOnTheScreen();
  });

  it('publishes when the writer goes on', async () => {
    const services = await submitFlaggedPostOffline();

    await pressButton('Send anyway');
    act(() => services.connectivity.setOnline(true));

    await waitFor(() => expect(api.getRequests('createPost')).toHaveLength(1));
  });
});
