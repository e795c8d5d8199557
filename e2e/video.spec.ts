import type {FrameLocator} from '@playwright/test';

import {removeClubMember} from '../src/services/api/generated/sdk.gen';
import {expect, getRoom, test} from './video/fixtures';
import {
  countPackets,
  disableClientCleanup,
  expectCountToStop,
  expectFramesToRise,
  replaceMicrophoneWithTone,
} from './video/mediaStats';
import {createMeeting} from './video/meeting';

const getTile = (room: FrameLocator, name: string) =>
  room.getByRole('listitem', {name});

const pressButtons = async (room: FrameLocator, ...names: string[]) => {
  for (const name of names) {
    await room.getByRole('button', {name, exact: true}).click();
  }
};

test('acceptance check 9: Join video turns on 15 minutes before the start', async ({
  createPage,
}) => {
  const {mert, event} = await createMeeting();
  const getTimeBeforeStart = (minutes: number) =>
    Date.parse(event.startsAt) - minutes * 60_000;
  const page = await createPage(mert);
  await page.clock.install({time: getTimeBeforeStart(30)});
  await page.goto(`/events/${event.id}`);
  const button = page.getByRole('button', {name: 'Join video'});
  await expect(button).toBeDisabled();

  await page.clock.setSystemTime(getTimeBeforeStart(15));
  await button.click();

  // Either text follows a redeemed ticket; the second appears on a machine without Janus.
  const room = getRoom(page);
  await expect(room.getByRole('heading')).toHaveText(
    /January meeting|Video calls are unavailable/,
  );
});

test('a member joins an ad-hoc call from the club’s live banner', async ({
  openApp,
  network: _network,
}) => {
  const {elif, mert, clubId} = await createMeeting();
  const mertPage = await openApp(mert, `/clubs/${clubId}`);
  const elifPage = await openApp(elif, `/clubs/${clubId}`);

  await elifPage.getByRole('button', {name: 'Start a video call'}).click();
  await elifPage.getByRole('button', {name: 'Start call'}).click();
  await mertPage.getByRole('button', {name: 'Join call'}).click();
  await pressButtons(getRoom(mertPage), 'Join as a listener');
  await pressButtons(getRoom(elifPage), 'Join as a listener');

  await expect(getTile(getRoom(mertPage), 'Elif')).toBeVisible();
});

test('two publishers and a listener decode each other’s video', async ({
  joinCall,
}) => {
  const {elif, mert, zeynep, link} = await createMeeting();

  const elifRoom = await joinCall(elif, link, 'publisher');
  const listenerRoom = await joinCall(zeynep, link, 'listener');
  const mertRoom = await joinCall(mert, link, 'publisher');

  await expectFramesToRise(elifRoom, 1);
  await expectFramesToRise(mertRoom, 1);
  await expectFramesToRise(listenerRoom, 2);
  await expect(
    listenerRoom.getByText('You joined as a listener.'),
  ).toBeVisible();
});

test('a removed participant stops sending and receiving media', async ({
  joinCall,
}) => {
  const {elif, mert, zeynep, link} = await createMeeting();
  const elifRoom = await joinCall(elif, link, 'publisher');
  const mertRoom = await joinCall(mert, link, 'publisher');
  const listenerRoom = await joinCall(zeynep, link, 'listener');
  await expectFramesToRise(elifRoom, 1);
  await expectFramesToRise(mertRoom, 1);
  await disableClientCleanup(mertRoom);

  await pressButtons(
    elifRoom,
    'Participants',
    'Options for Mert',
    'Remove from call',
    'Remove',
  );

  await expect(getTile(listenerRoom, 'Mert')).toBeHidden();
  await expectCountToStop(() => countPackets(mertRoom, 'video'), listenerRoom);
  await expectCountToStop(() => countPackets(mertRoom, 'audio'), listenerRoom);
  await expectCountToStop(() => countPackets(elifRoom, 'video'), listenerRoom);
});

test('a muted participant’s audio stops until the mute is lifted', async ({
  joinCall,
}) => {
  const {elif, mert, link} = await createMeeting();
  const elifRoom = await joinCall(elif, link, 'listener');
  const mertRoom = await joinCall(mert, link, 'publisher');
  const countAudioPackets = () => countPackets(elifRoom, 'audio');
  await expect.poll(countAudioPackets).toBeGreaterThan(0);
  await disableClientCleanup(mertRoom);

  await pressButtons(elifRoom, 'Participants', 'Options for Mert', 'Mute');
  await expect(mertRoom.getByText('An organiser muted you')).toBeVisible();
  await expectCountToStop(countAudioPackets, elifRoom);

  const mutedCount = await countAudioPackets();
  await pressButtons(elifRoom, 'Options for Mert', 'Allow to speak');
  await expect.poll(countAudioPackets).toBeGreaterThan(mutedCount);
});

test('video resumes after the camera is turned off, on and flipped', async ({
  joinCall,
}) => {
  const {elif, mert, link} = await createMeeting();
  const elifRoom = await joinCall(elif, link, 'listener');
  const mertRoom = await joinCall(mert, link, 'publisher');
  await expectFramesToRise(elifRoom, 1);

  await pressButtons(mertRoom, 'Camera');
  await expect(getTile(elifRoom, 'Mert').locator('video')).toBeHidden();
  await pressButtons(mertRoom, 'Camera', 'Flip camera');

  await expectFramesToRise(elifRoom, 1);
});

test('the active speaker is highlighted', async ({joinCall}) => {
  const {elif, mert, link} = await createMeeting();
  const elifRoom = await joinCall(elif, link, 'listener');
  const mertRoom = await joinCall(mert, link, 'publisher');
  await pressButtons(mertRoom, 'Microphone');
  await replaceMicrophoneWithTone(mertRoom);

  await mertRoom
    .getByRole('button', {name: 'Microphone', pressed: false})
    .click();

  await expect(getTile(elifRoom, 'Mert').getByLabel('Speaking')).toBeVisible();
});

test('a raised hand shows on the participant’s tile', async ({joinCall}) => {
  const {elif, mert, link} = await createMeeting();
  const elifRoom = await joinCall(elif, link, 'listener');

  await pressButtons(await joinCall(mert, link, 'listener'), 'Raise hand');

  await expect(
    getTile(elifRoom, 'Mert').getByLabel('Hand raised'),
  ).toBeVisible();
});

test('an admin ends the call for everyone', async ({joinCall}) => {
  const {elif, mert, link} = await createMeeting();
  const elifRoom = await joinCall(elif, link, 'listener');
  const mertPage = (await joinCall(mert, link, 'listener')).owner().page();

  await pressButtons(elifRoom, 'Leave', 'End for everyone');

  await expect(mertPage.getByText('The call has ended')).toBeVisible();
});

test('removal from the club ends the member’s call', async ({joinCall}) => {
  const {elif, mert, clubId, link} = await createMeeting();
  const mertPage = (await joinCall(mert, link, 'listener')).owner().page();

  await removeClubMember({
    client: elif.client,
    path: {clubId, userId: mert.id},
  });

  await expect(
    mertPage.getByRole('heading', {name: 'Members only'}),
  ).toBeVisible();
});

test('participants rejoin by themselves after a network drop', async ({
  joinCall,
  network,
}) => {
  const {elif, mert, link} = await createMeeting();
  const elifRoom = await joinCall(elif, link, 'listener');
  await joinCall(mert, link, 'publisher');

  network.apiRelay.setReachable(false);
  await expect(
    elifRoom.owner().page().getByText('Reconnecting…'),
  ).toBeVisible();
  network.apiRelay.setReachable(true);

  await expect(getTile(elifRoom, 'Mert')).toBeVisible();
  await expectFramesToRise(elifRoom, 1);
});

test('the room says that calls are unavailable without Janus', async ({
  openApp,
  network,
}) => {
  const {mert, link} = await createMeeting();
  network.janusRelay.setReachable(false);

  const page = await openApp(mert, link);

  const room = getRoom(page);
  await expect(
    room.getByText('Video calls are unavailable right now'),
  ).toBeVisible();
});

test('a copied room URL admits no one', async ({joinCall, createPage}) => {
  const {mert, link} = await createMeeting();
  const copiedUrl = await (
    await joinCall(mert, link, 'listener')
  )
    .owner()
    .getAttribute('src');
  const page = await createPage(null);

  await page.goto(String(copiedUrl));

  await expect(page.getByText('This link isn’t valid')).toBeVisible();
});
