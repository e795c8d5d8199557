import {captureScreen} from './support/captureScreen';

const READING_CLUB = 'Kadıköy Okurları';
const CLUB_WITHOUT_NOTES = 'Uzak Gezegenler';
const CLUB_WITHOUT_READING = 'Şiir Saati';

type LinkContext = {findId: (listUrl: string) => Promise<string>};

const buildClubLink =
  (suffix: string, name = READING_CLUB) =>
  async ({findId}: LinkContext) =>
    `/clubs/${await findId(`/clubs?q=${name}`)}${suffix}`;

const buildReadingLink =
  (suffix: string, clubName?: string) => async (context: LinkContext) => {
    const historyUrl = await buildClubLink('/readings', clubName)(context);
    return `/readings/${await context.findId(historyUrl)}${suffix}`;
  };

const buildNoteLink = async (context: LinkContext) =>
  `/notes/${await context.findId(await buildReadingLink('/notes')(context))}`;

captureScreen('club', {link: buildClubLink('')});
captureScreen('club-visitor', {link: buildClubLink('', 'Rus Klasikleri')});
captureScreen('club-without-reading', {
  link: buildClubLink('', CLUB_WITHOUT_READING),
});

captureScreen('notes', {
  link: buildReadingLink('/notes'),
  request: '/readings/*',
  treatments: ['loading', 'error', 'offline', 'longest-text'],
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
});
captureScreen('note', {
  link: buildNoteLink,
  request: '/notes/*',
  treatments: ['loading', 'not-found'],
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
captureScreen('note-editor', {link: buildReadingLink('/note-editor')});

captureScreen('page-sheet', {
  link: buildReadingLink('/notes'),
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
  treatments: ['empty', 'error', 'longest-text'],
});
captureScreen('checkpoint-editor', {
  link: buildReadingLink('/schedule'),
  steps: ({page}) => page.getByText('Küçük Hakikatler').click(),
});
captureScreen('history', {
  link: buildClubLink('/readings'),
  request: '/clubs/*/readings',
  treatments: ['loading', 'empty', 'longest-text'],
});
captureScreen('history-members-only', {
  link: buildClubLink('/readings', 'Rus Klasikleri'),
});

captureScreen('poll', {link: buildClubLink('?tab=chat')});
captureScreen('poll-dates', {
  link: buildClubLink('?tab=chat', CLUB_WITHOUT_NOTES),
});
captureScreen('poll-tied', {
  link: buildClubLink('?tab=chat', CLUB_WITHOUT_READING),
});
captureScreen('poll-editor', {
  link: buildClubLink('/poll-editor'),
  steps: async ({page, t}) => {
    for (const name of [/^Tutunamayanlar/, /^Kürk Mantolu Madonna/]) {
      await page.getByRole('button', {name: t('polls.book.add')}).click();
      await page.getByRole('button', {name}).click();
    }
  },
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
