import {
  createClubInvitation,
  joinClub,
  removeClubMember,
} from '../src/services/api/generated/sdk.gen';
import {createTestClub, generateClubName} from './support/clubs';
import {expect, test} from './support/fixtures';
import {createUser, PASSWORD} from './support/users';

test('acceptance check 6: a second user joins an open club and chats', async ({
  user,
  openApp,
}) => {
  const name = generateClubName();
  const ownerPage = await openApp(user, '/clubs');
  await ownerPage.getByRole('button', {name: 'New club'}).click();
  await ownerPage.getByRole('textbox', {name: 'Club name'}).fill(name);
  await ownerPage.getByRole('button', {name: 'Create club'}).click();
  await ownerPage.getByRole('tab', {name: 'Chat'}).click();

  const page = await openApp(await createUser(), '/clubs');
  await page.getByRole('button', {name: 'Search clubs'}).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button').filter({hasText: name}).click();
  await expect(page.getByRole('heading', {name})).toBeVisible();
  await page.getByRole('button', {name: 'Join', exact: true}).click();
  await expect(page.getByText('Welcome to the club')).toBeVisible();
  await page.getByRole('tab', {name: 'Chat'}).click();
  await page.getByRole('textbox', {name: 'Write a message'}).fill('Merhaba!');
  await page.getByRole('button', {name: 'Send', exact: true}).click();

  await expect(page.getByRole('button', {name: '2 members'})).toBeVisible();
  await expect(ownerPage.getByText('Merhaba!').first()).toBeVisible();
});

test('acceptance check 7: an approval club is locked for a non-member', async ({
  user,
  openApp,
}) => {
  const club = await createTestClub(await createUser(), {
    visibility: 'approval',
  });
  const page = await openApp(user, `/clubs/${club.id}`);

  await page.getByRole('tab', {name: 'Chat'}).click();

  await expect(page.getByText('Chat is for members')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Request to join'}),
  ).toBeVisible();
});

test('an accepted request unlocks the open chat tab', async ({
  user,
  openApp,
}) => {
  const owner = await createUser();
  const club = await createTestClub(owner, {visibility: 'approval'});
  const page = await openApp(user, `/clubs/${club.id}?tab=chat`);
  await page.getByRole('button', {name: 'Request to join'}).click();
  await page.getByRole('textbox', {name: 'Note'}).fill('I read on the ferry.');
  await page.getByRole('button', {name: 'Send request'}).click();
  await expect(page.getByRole('button', {name: 'Request sent'})).toBeVisible();

  const ownerPage = await openApp(owner, `/clubs/${club.id}/members`);
  await expect(ownerPage.getByText('I read on the ferry.')).toBeVisible();
  await ownerPage.getByRole('button', {name: 'Accept'}).click();

  await expect(
    page.getByRole('textbox', {name: 'Write a message'}),
  ).toBeVisible();
});

test('a removal locks the chat that the member has open', async ({
  user,
  openApp,
}) => {
  const owner = await createUser();
  const {id: clubId} = await createTestClub(owner);
  await joinClub({client: user.client, path: {clubId}, body: {}});
  const page = await openApp(user, `/clubs/${clubId}?tab=chat`);
  await expect(
    page.getByRole('textbox', {name: 'Write a message'}),
  ).toBeEditable();

  await removeClubMember({
    client: owner.client,
    path: {clubId, userId: user.id},
  });

  await expect(
    page.getByText('You were removed from this club.'),
  ).toBeVisible();
});

test('an invitation link survives sign-up and admits without approval', async ({
  user,
  openApp,
}) => {
  const club = await createTestClub(user, {visibility: 'approval'});
  const {data: invitation} = await createClubInvitation({
    client: user.client,
    path: {clubId: club.id},
  });
  const page = await openApp(null, `/invitations/${invitation.code}`);

  await page.getByRole('button', {name: 'Create account'}).click();
  await page.getByLabel('Display name').fill('Invited Reader');
  await page.getByLabel('Handle').fill(`guest_${user.handle}`);
  await page.getByLabel('E-mail').fill(`guest_${user.email}`);
  await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'I accept the rules'}).click();
  await page.getByRole('button', {name: 'Join the club'}).click();

  await expect(page.getByText('2 members · Approval required')).toBeVisible();
});

test('a selected tab’s content is in view on a short screen', async ({
  user,
  openApp,
}) => {
  const club = await createTestClub(user);
  const page = await openApp(user, `/clubs/${club.id}`);
  await page.setViewportSize({width: 320, height: 480});

  await page.getByRole('tab', {name: 'Members'}).click();

  await expect(
    page.getByRole('button', {name: user.displayName}),
  ).toBeInViewport();
});

test('the owner hands the club over and leaves', async ({user, openApp}) => {
  const {id: clubId} = await createTestClub(user);
  const successor = await createUser();
  await joinClub({client: successor.client, path: {clubId}, body: {}});
  const page = await openApp(user, `/clubs/${clubId}?tab=members`);

  await page.getByRole('button', {name: 'More options'}).click();
  await page.getByRole('button', {name: 'Leave club'}).click();
  await page.getByRole('radio', {name: successor.displayName}).click();
  await page.getByRole('button', {name: 'Transfer and leave'}).click();

  await expect(
    page.getByRole('button', {name: successor.displayName}),
  ).toContainText('Owner');
  await expect(
    page.getByRole('button', {name: 'Join', exact: true}),
  ).toBeVisible();
});
