import en from '../../video-room/src/i18n/en';
import tr from '../../video-room/src/i18n/tr';
import {LAUNCH_OPTIONS} from '../support/chromium';
import {test} from '../support/fixtures';
import {FAKE_DEVICE_ARGS} from '../video/namespace';
import {captureScreen} from './support/captureScreen';
import {buildClubLink} from './support/clubLinks';
import {scriptVideoRoom, type RoomScript} from './support/videoRoom';

type RoomOptions = RoomScript & {
  isListener?: boolean;
  /** The page's buttons to press, by the key of their text. */
  buttons?: ('join' | 'joinAsListener' | 'camera' | 'participants' | 'leave')[];
};

const link = '/call?eventId=00000000-0000-4000-8000-000000000000';

test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, ...FAKE_DEVICE_ARGS],
  },
});

const captureRoom = (
  name: string,
  {isListener, buttons = [], ...script}: RoomOptions,
) =>
  captureScreen(name, {
    link,
    prepare: async ({page}) => {
      await page
        .context()
        .grantPermissions(isListener ? [] : ['camera', 'microphone']);
      await scriptVideoRoom(page, script);
    },
    steps: async ({page}) => {
      const room = page.getByTestId('web-view').contentFrame();
      for (const key of buttons) {
        await room
          .getByRole('button', {name: new RegExp(`^(${tr[key]}|${en[key]})$`)})
          .click();
      }
      await room.getByRole('heading').first().waitFor();
    },
  });

captureRoom('preview', {});
captureRoom('preview-listen-only', {isListener: true, participantCount: 1});
captureRoom('preview-blocked-user', {
  hasBlockedUser: true,
  buttons: ['camera'],
});
captureRoom('call', {buttons: ['camera', 'join']});
captureRoom('call-alone', {participantCount: 1, buttons: ['camera', 'join']});
captureRoom('call-listen-only', {
  isListener: true,
  buttons: ['joinAsListener'],
});
captureRoom('call-muted-longest-text', {
  ownState: {isMuted: true, handRaisedAt: '2027-01-14T18:00:00Z'},
  hasLongestText: true,
  buttons: ['camera', 'join'],
});
captureRoom('participants', {
  participantCount: 7,
  buttons: ['camera', 'join', 'participants'],
});
captureRoom('participants-longest-text', {
  hasLongestText: true,
  buttons: ['camera', 'join', 'participants'],
});
captureRoom('leave-sheet', {buttons: ['camera', 'join', 'leave']});
captureRoom('unavailable', {isUnavailable: true});

const REFUSAL_CODES = [
  'call_ended',
  'call_full',
  'call_joined_elsewhere',
  'removed_from_call',
  'video_not_open',
  'video_closed',
  'video_rsvp_required',
  'members_only',
  'account_suspended',
  'not_found',
  'internal_error',
];

for (const code of REFUSAL_CODES) {
  const json = {code, message: code, suspendedUntil: '2027-01-16T12:00:00Z'};
  captureScreen(code.replaceAll('_', '-'), {
    link,
    prepare: ({page}) =>
      page.route('**/video-tickets', route =>
        route.fulfill({status: 403, json}),
      ),
    steps: ({page, t}) =>
      page
        .getByText(t('common.states.goBack'))
        .or(page.getByText(t('common.retry'), {exact: true}))
        .first()
        .waitFor(),
  });
}

captureScreen('offline', {
  link,
  steps: async ({page, t}) => {
    const retryButton = page.getByRole('button', {name: t('common.retry')});
    await retryButton.waitFor();
    await page.context().setOffline(true);
    await retryButton.click();
  },
  prepare: ({page}) => page.route('**/video-tickets', route => route.abort()),
  treatments: ['large-text'],
});

captureScreen('club-call-banner', {
  link: buildClubLink('Kadıköy Okurları'),
  prepare: ({page}) =>
    page.route('**/clubs/*/call', route =>
      route.fulfill({json: {isActive: true, participantCount: 6}}),
    ),
});

captureScreen('club-call-dialog', {
  link: buildClubLink('Kadıköy Okurları'),
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('video.clubCall.start')}).click(),
});
