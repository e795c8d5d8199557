import {createClubInvitation} from '../../src/services/api/generated/sdk.gen';
import {API_URL} from '../support/stack';
import {captureScreen} from './support/captureScreen';
import {buildClubLink, type LinkContext} from './support/clubLinks';
import {overrideResponse} from './support/overrideResponse';
import {getScreenshotUser} from './support/seedData';

const OPEN_CLUB = 'Kadıköy Okurları';
const APPROVAL_CLUB = 'Rus Klasikleri';
const CLUB_WITH_REQUESTS = 'Şiir Saati';
const CLUB_WITH_REMOVED_MEMBER = 'Kordon Polisiye Kulübü';

const buildInvitationLink = async ({findId}: LinkContext) => {
  const owner = await getScreenshotUser('elifokur', 'tr');
  const {data} = await createClubInvitation({
    client: owner?.client,
    path: {clubId: await findId(`/clubs?q=${OPEN_CLUB}`)},
  });
  return `/invitations/${data.code}`;
};

captureScreen('own', {
  link: '/clubs',
  request: '/me/clubs',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'longest-text',
    'large-text',
  ],
});
captureScreen('discover', {
  user: 'new',
  link: '/clubs?tab=discover',
  request: '/clubs',
  treatments: [
    'empty',
    'loading-next-page',
    'failed-next-page',
    'longest-text',
    'large-text',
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
  link: buildClubLink(OPEN_CLUB),
  request: '/clubs/*',
  treatments: [
    'loading',
    'error',
    'not-found',
    'offline',
    'suspended',
    'longest-text',
    'large-text',
  ],
});
captureScreen('detail-requests', {link: buildClubLink(CLUB_WITH_REQUESTS)});
captureScreen('detail-non-member', {
  user: 'new',
  link: buildClubLink(OPEN_CLUB),
});
captureScreen('detail-removed-member', {
  user: 'canyildiz',
  link: buildClubLink(CLUB_WITH_REMOVED_MEMBER),
});
captureScreen('detail-removed-club', {
  link: buildClubLink(OPEN_CLUB),
  prepare: ({page}) => overrideResponse(page, '/clubs/*', {state: 'removed'}),
});
captureScreen('detail-posts', {
  link: buildClubLink(OPEN_CLUB, '?tab=posts'),
  request: '/clubs/*/posts',
  treatments: ['empty'],
});
captureScreen('detail-members', {
  link: buildClubLink(OPEN_CLUB, '?tab=members'),
});
captureScreen('detail-members-forbidden', {
  user: 'canyildiz',
  link: buildClubLink(APPROVAL_CLUB, '?tab=members'),
});
captureScreen('detail-chat-locked', {
  link: buildClubLink(APPROVAL_CLUB, '?tab=chat'),
});
captureScreen('sheet-request', {
  link: buildClubLink(APPROVAL_CLUB),
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('clubs.membership.request')}).click(),
});
captureScreen('sheet-about', {
  link: buildClubLink(OPEN_CLUB),
  steps: ({page, t}) => page.getByText(t('clubs.detail.about')).click(),
});
captureScreen('sheet-menu', {
  link: buildClubLink(OPEN_CLUB),
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('common.moreOptions')}).click(),
});
captureScreen('sheet-successor', {
  link: buildClubLink(OPEN_CLUB),
  steps: async ({page, t}) => {
    await page.getByRole('button', {name: t('common.moreOptions')}).click();
    await page.getByRole('button', {name: t('clubs.menu.leave')}).click();
    await page.getByRole('radio', {name: 'Mert Kaya'}).click();
  },
});
captureScreen('sheet-invitation', {
  link: buildClubLink(OPEN_CLUB),
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('clubs.invitation.invite')}).click(),
  treatments: ['large-text'],
});

captureScreen('editor-new', {link: '/club-editor', treatments: ['suspended']});
captureScreen('editor-camera-denied', {
  link: '/club-editor',
  prepare: ({page}) => page.context().grantPermissions([]),
  steps: async ({page, t}) => {
    await page.getByText(t('clubs.editor.addCover')).click();
    await page.getByText(t('photos.takePhoto')).click();
  },
});
captureScreen('editor', {
  link: async ({findId}) => `/club-editor?clubId=${await findId('/me/clubs')}`,
  request: '/clubs/*',
  treatments: ['loading', 'not-found', 'longest-text', 'large-text'],
});

captureScreen('manager-requests', {
  link: buildClubLink(CLUB_WITH_REQUESTS, '/members'),
  request: '/clubs/*/memberships',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'longest-text',
    'large-text',
  ],
});
captureScreen('manager-selection', {
  link: buildClubLink(CLUB_WITH_REQUESTS, '/members'),
  steps: ({page, t}) =>
    page.getByRole('checkbox', {name: t('common.selectAll')}).click(),
});
captureScreen('manager-members', {
  link: buildClubLink(OPEN_CLUB, '/members'),
  treatments: ['longest-text', 'large-text'],
});
captureScreen('manager-no-match', {
  link: buildClubLink(OPEN_CLUB, '/members'),
  steps: async ({page, t}) => {
    await page.getByRole('searchbox').fill('raif');
    await page.getByText(t('clubs.manager.noMatchTitle')).waitFor();
  },
});
captureScreen('manager-removed', {
  user: 'denizak',
  link: buildClubLink(CLUB_WITH_REMOVED_MEMBER, '/members'),
  request: '/clubs/*/memberships',
  treatments: ['empty', 'longest-text'],
  steps: ({page, t}) =>
    page.getByRole('tab', {name: t('clubs.manager.tabs.removed')}).click(),
});
captureScreen('manager-forbidden', {
  link: buildClubLink(APPROVAL_CLUB, '/members'),
});

captureScreen('invitation-code', {
  link: '/invitations',
  treatments: ['large-text'],
});
captureScreen('invitation', {
  user: 'new',
  link: buildInvitationLink,
  request: '/invitations/*',
  treatments: ['loading', 'error', 'not-found', 'longest-text', 'large-text'],
});
captureScreen('invitation-web-page', {
  link: async context =>
    `${API_URL}/links${await buildInvitationLink(context)}`,
});
