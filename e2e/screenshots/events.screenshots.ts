import type {Client} from '../../src/services/api/generated/client';
import {listClubEvents} from '../../src/services/api/generated/sdk.gen';
import type {EventKind} from '../../src/services/api/generated/types.gen';
import {captureScreen} from './support/captureScreen';
import {overrideResponse} from './support/overrideResponse';

const CLUB_SEARCH_URL = '/clubs?q=Kadıköy Okurları';

type LinkContext = {
  client: Client;
  findId: (listUrl: string) => Promise<string>;
};

/** The club's online event is upcoming, its workshop is full and its meetup is past. */
const buildEventLink =
  (kind: EventKind, suffix = '') =>
  async ({client, findId}: LinkContext) => {
    const {data} = await listClubEvents({
      client,
      path: {clubId: await findId(CLUB_SEARCH_URL)},
    });
    return `/events/${data.items.find(event => event.kind === kind)?.id}${suffix}`;
  };

const buildEditorLink = async ({findId}: LinkContext) =>
  `/clubs/${await findId(CLUB_SEARCH_URL)}/event-editor`;

captureScreen('detail', {
  link: buildEventLink('online'),
  request: '/events/*',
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
captureScreen('detail-joinable', {
  link: async ({findId}) => `/events/${await findId('/me/events')}`,
});
captureScreen('detail-full', {
  link: buildEventLink('workshop'),
  treatments: ['longest-text'],
});
captureScreen('detail-waitlist-offer', {
  link: buildEventLink('workshop'),
  steps: ({page, t}) =>
    page
      .getByRole('button', {name: t('events.rsvp.going'), exact: true})
      .click(),
});
captureScreen('detail-waitlisted', {
  user: 'canyildiz',
  link: buildEventLink('workshop'),
});
captureScreen('detail-non-member', {
  user: 'new',
  link: buildEventLink('workshop'),
});
captureScreen('detail-past', {link: buildEventLink('meetup')});
captureScreen('detail-cancelled', {
  link: buildEventLink('online'),
  prepare: ({page}) =>
    overrideResponse(page, '/events/*', {state: 'cancelled'}),
});
captureScreen('detail-cancel-dialog', {
  link: buildEventLink('online'),
  steps: async ({page, t}) => {
    await page.getByRole('button', {name: t('common.moreOptions')}).click();
    await page.getByRole('button', {name: t('events.menu.cancel')}).click();
  },
});

captureScreen('attendees', {
  link: buildEventLink('online', '/attendees'),
  request: '/events/*/attendees',
  treatments: ['loading', 'empty', 'error', 'longest-text', 'large-text'],
});
captureScreen('attendees-forbidden', {
  user: 'new',
  link: buildEventLink('online', '/attendees'),
});

captureScreen('editor-new', {
  link: buildEditorLink,
  treatments: ['large-text'],
});
captureScreen('editor-forbidden', {user: 'denizak', link: buildEditorLink});
captureScreen('editor-invalid', {
  link: buildEditorLink,
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('events.editor.submit')}).click(),
});
captureScreen('editor', {
  link: buildEventLink('online'),
  steps: async ({page, t}) => {
    await page.getByRole('button', {name: t('common.moreOptions')}).click();
    await page.getByRole('button', {name: t('events.menu.edit')}).click();
  },
  treatments: ['longest-text'],
});
