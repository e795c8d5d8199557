import {captureScreen} from './support/captureScreen';
import {buildClubLink, type LinkContext} from './support/clubLinks';

const READING_CLUB = 'Kadıköy Okurları';
const CLUB_WITHOUT_NOTES = 'Uzak Gezegenler';
const CLUB_WITHOUT_READING = 'Şiir Saati';

const buildReadingLink =
  (suffix: string, clubName = READING_CLUB) =>
  async (context: LinkContext) => {
    const historyUrl = await buildClubLink(clubName, '/readings')(context);
    return `/readings/${await context.findId(historyUrl)}${suffix}`;
  };

const buildNoteLink = async (context: LinkContext) =>
  `/notes/${await context.findId(await buildReadingLink('/notes')(context))}`;

captureScreen('club', {link: buildClubLink(READING_CLUB)});
captureScreen('club-visitor', {link: buildClubLink('Rus Klasikleri')});
captureScreen('club-without-reading', {
  link: buildClubLink(CLUB_WITHOUT_READING),
});

captureScreen('notes', {
  link: buildReadingLink('/notes'),
  request: '/readings/*',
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
captureScreen('notes-empty', {
  link: buildReadingLink('/notes', CLUB_WITHOUT_NOTES),
});
captureScreen('notes-position', {
  link: buildReadingLink('/notes'),
  steps: ({page, t}) =>
    page.getByText(t('readings.approximateHint')).scrollIntoViewIfNeeded(),
});
captureScreen('notes-early-page', {
  user: 'canyildiz',
  link: buildReadingLink('/notes'),
  request: '/readings/*/notes',
  treatments: ['failed-next-page'],
});
captureScreen('note', {
  link: buildNoteLink,
  request: '/notes/*',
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
captureScreen('note-redacted', {
  user: 'emrecelik',
  link: async context => {
    const notesUrl = await buildReadingLink(
      '/notes?reveal=true',
      'Rus Klasikleri',
    )(context);
    return `/notes/${await context.findId(notesUrl)}`;
  },
});
captureScreen('note-editor', {
  link: buildReadingLink('/note-editor'),
  request: '/readings/*',
  treatments: ['loading', 'suspended', 'longest-text', 'large-text'],
});

captureScreen('page-sheet', {
  link: buildReadingLink('/notes'),
  treatments: ['longest-text', 'large-text'],
  steps: ({page, t}) =>
    page.getByRole('button', {name: t('readings.progress.update')}).click(),
});
captureScreen('page-sheet-last-page', {
  link: buildReadingLink('/notes'),
  steps: async ({page, t}) => {
    await page
      .getByRole('button', {name: t('readings.progress.update')})
      .click();
    // Offline, the page stays in the outbox and the shared seed does not change.
    await page.context().setOffline(true);
    await page.getByText(t('readings.progress.lastPage')).click();
    await page.getByRole('button', {name: t('common.save')}).click();
  },
});

captureScreen('schedule', {
  link: buildReadingLink('/schedule'),
  request: '/readings/*/checkpoints',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'longest-text',
    'large-text',
  ],
});
captureScreen('checkpoint-editor', {
  link: buildReadingLink('/schedule'),
  steps: ({page}) => page.getByText('Küçük Hakikatler').click(),
  treatments: ['large-text'],
});
captureScreen('history', {
  link: buildClubLink(READING_CLUB, '/readings'),
  request: '/clubs/*/readings',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'longest-text',
    'large-text',
  ],
});
captureScreen('history-members-only', {
  link: buildClubLink('Rus Klasikleri', '/readings'),
});

captureScreen('poll-editor', {
  link: buildClubLink(READING_CLUB, '/poll-editor'),
  steps: async ({page, t}) => {
    for (const name of [/^Tutunamayanlar/, /^Kürk Mantolu Madonna/]) {
      await page.getByRole('button', {name: t('polls.book.add')}).click();
      await page.getByRole('button', {name}).click();
    }
  },
});
captureScreen('poll-editor-blank', {
  link: buildClubLink(READING_CLUB, '/poll-editor'),
  treatments: ['large-text'],
});
captureScreen('poll-editor-forbidden', {
  user: 'denizak',
  link: buildClubLink(READING_CLUB, '/poll-editor'),
});
captureScreen('book', {
  link: async ({findId}) =>
    `/books/${await findId('/book-collections?collection=clubs')}`,
});
captureScreen('book-clubs', {
  link: async ({findId}) =>
    `/books/${await findId('/book-collections?collection=clubs')}`,
  steps: ({page}) =>
    page.getByText('Dicle Kıyısı Okurları').scrollIntoViewIfNeeded(),
});
captureScreen('club-cards', {link: '/clubs?tab=discover'});
