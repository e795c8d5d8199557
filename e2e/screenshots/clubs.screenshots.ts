import {createClubInvitation} from '../../src/services/api/generated/sdk.gen';
import {captureScreen} from './support/captureScreen';
import {getScreenshotUser} from './support/seedData';

const OPEN_CLUB = 'Kadıköy Okurları';
const APPROVAL_CLUB = 'Rus Klasikleri';
const CLUB_WITH_REQUESTS = 'Şiir Saati';

type LinkContext = {findId: (listUrl: string) => Promise<string>};

const linkToClub =
  (name: string, suffix = '') =>
  async ({findId}: LinkContext) =>
    `/clubs/${await findId(`/clubs?q=${name}`)}${suffix}`;

captureScreen('own', {
  link: '/clubs',
  request: '/me/clubs',
  treatments: ['loading', 'empty', 'error', 'offline'],
});
captureScreen('discover', {
  user: 'rojdatan',
  link: '/clubs?tab=discover',
  request: '/clubs',
  treatments: [
    'empty',
    'loading-next-page',
    'failed-next-page',
    'longest-text',
  ],
});
captureScreen('search', {
  link: '/clubs',
  steps: async ({page, t}) => {
    await page.getByRole('button', {name: t('clubs.list.search')}).click();
    await page.getByText(APPROVAL_CLUB).waitFor();
    await page.getByRole('searchbox').fill('rus');
    await page.getByText(OPEN_CLUB).waitFor({state: 'hidden'});
  },
});

captureScreen('detail', {
  link: linkToClub(OPEN_CLUB),
  request: '/clubs/*',
  treatments: ['loading', 'error', 'not-found', 'offline', 'longest-text'],
});
captureScreen('detail-requests', {link: linkToClub(CLUB_WITH_REQUESTS)});
captureScreen('detail-posts', {
  link: linkToClub(OPEN_CLUB, '?tab=posts'),
  request: '/clubs/*/posts',
  treatments: ['empty'],
});
captureScreen('detail-members', {link: linkToClub(OPEN_CLUB, '?tab=members')});
captureScreen('detail-members-forbidden', {
  user: 'canyildiz',
  link: linkToClub(APPROVAL_CLUB, '?tab=members'),
});
captureScreen('detail-chat-locked', {
  link: linkToClub(APPROVAL_CLUB, '?tab=chat'),
});
captureScreen('sheet-request', {
  link: linkToClub(APPROVAL_CLUB),
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('clubs.membership.request')}).click(),
});
captureScreen('sheet-about', {
  link: linkToClub(OPEN_CLUB),
  steps: ({page, t}) => page.getByText(t('clubs.detail.about')).click(),
});
captureScreen('sheet-menu', {
  link: linkToClub(OPEN_CLUB),
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('common.moreOptions')}).click(),
});
captureScreen('sheet-successor', {
  link: linkToClub(OPEN_CLUB),
  steps: async ({page, t}) => {
    await page.getByRole('button', {name: t('common.moreOptions')}).click();
    await page.getByRole('button', {name: t('clubs.menu.leave')}).click();
    await page.getByRole('radio', {name: 'Mert Kaya'}).click();
  },
});
captureScreen('sheet-invitation', {
  link: linkToClub(OPEN_CLUB),
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('clubs.invitation.invite')}).click(),
});

captureScreen('editor-new', {link: '/club-editor'});
captureScreen('editor', {
  link: async ({findId}) => `/club-editor?clubId=${await findId('/me/clubs')}`,
  request: '/clubs/*',
  treatments: ['loading'],
});

captureScreen('manager-requests', {
  link: linkToClub(CLUB_WITH_REQUESTS, '/members'),
  request: '/clubs/*/memberships',
  treatments: ['loading', 'empty', 'longest-text'],
});
captureScreen('manager-selection', {
  link: linkToClub(CLUB_WITH_REQUESTS, '/members'),
  steps: ({page, t}) =>
    page.getByRole('checkbox', {name: t('common.selectAll')}).click(),
});
captureScreen('manager-members', {
  link: linkToClub(OPEN_CLUB, '/members'),
  treatments: ['longest-text'],
});
captureScreen('manager-forbidden', {
  link: linkToClub(APPROVAL_CLUB, '/members'),
});

captureScreen('invitation-code', {link: '/invitations'});
captureScreen('invitation', {
  user: 'new',
  link: async ({findId}) => {
    const owner = await getScreenshotUser('elifokur', 'tr');
    const {data} = await createClubInvitation({
      client: owner?.client,
      path: {clubId: await findId(`/clubs?q=${OPEN_CLUB}`)},
    });
    return `/invitations/${data.code}`;
  },
  request: '/invitations/*',
  treatments: ['loading', 'not-found', 'longest-text'],
});
