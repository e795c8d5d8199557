import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {startConversation} from '../../src/services/api/generated/sdk.gen';
import {interceptSocket} from '../support/chat';
import {createUser} from '../support/users';
import {captureScreen} from './support/captureScreen';
import {buildClubLink} from './support/clubLinks';
import {lengthenText} from './support/longestText';

type ScreenOptions = Parameters<typeof captureScreen>[1];
type ChatOptions = Partial<ScreenOptions> &
  Parameters<typeof interceptSocket>[1];

const SEND_FRAME_PATTERN = /^42(\d+)\["message:send"/;
const CLUB_CHAT_LINK = buildClubLink('Kadıköy Okurları', '?tab=chat');
const CLUB_MESSAGE = 'O sahneyi buluşmada sesli okuyalım mı?';

const getConversationLink =
  (query: string): ScreenOptions['link'] =>
  async ({findId}) =>
    `/conversations/${await findId(`/conversations?${query}`)}`;

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', {name}).last().click();

const sendFailingMessage = async (page: Page, t: TFunction) => {
  await page.getByRole('textbox').fill('Tabii, bekleriz!');
  await page.getByRole('button', {name: t('common.send'), exact: true}).click();
  await page.getByRole('button', {name: t('common.retry')}).waitFor();
};

/** Drops the read marker, so that the seed stays unread for the other screenshots. */
const captureChat = (
  name: string,
  {steps, toServer = frame => frame, toApp, ...options}: ChatOptions = {},
) =>
  captureScreen(name, {
    link: CLUB_CHAT_LINK,
    prepare: ({page}) =>
      interceptSocket(page, {
        toApp,
        toServer: (frame, app) =>
          frame.includes('"channel:read"') ? null : toServer(frame, app),
      }),
    steps: async context => {
      await context.page.getByTestId('message-list').waitFor();
      await steps?.(context);
    },
    ...options,
  });

captureScreen('messages', {
  link: '/messages',
  request: '/conversations',
  treatments: [
    'loading',
    'error',
    'offline',
    'failed-next-page',
    'longest-text',
    'large-text',
  ],
});
captureScreen('messages-empty', {user: 'new', link: '/messages'});
captureScreen('requests', {
  link: '/messages/requests',
  request: '/conversations',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'longest-text',
    'large-text',
  ],
});
captureScreen('new-conversation', {
  link: '/messages/new',
  request: '/users',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'longest-text',
    'large-text',
  ],
});

captureChat('conversation', {
  link: getConversationLink('q=zeynep'),
  treatments: ['offline', 'suspended', 'longest-text', 'large-text'],
});
captureChat('conversation-menu', {
  link: getConversationLink('q=zeynep'),
  steps: ({page, t}) => pressButton(page, t('chat.menu.label')),
});
captureChat('conversation-request', {
  link: getConversationLink('isRequest=true'),
  treatments: ['longest-text', 'large-text'],
});
captureScreen('conversation-empty', {
  user: 'new',
  link: async ({client}) => {
    const peer = await createUser({displayName: 'Nuran Tan'});
    const {data} = await startConversation({client, body: {userId: peer.id}});
    return `/conversations/${data.id}`;
  },
  steps: ({page, t}) => page.getByText(t('chat.empty.conversation')).waitFor(),
});
captureScreen('conversation-not-found', {
  link: '/conversations/00000000-0000-4000-8000-000000000000',
});

captureChat('club', {treatments: ['suspended', 'longest-text', 'large-text']});
captureChat('club-announcement', {
  steps: ({page, t}) => pressButton(page, t('chat.pin.title')),
});
captureChat('club-history', {
  steps: async ({page, t}) => {
    await pressButton(page, t('chat.pin.title'));
    await pressButton(page, t('chat.pin.showInChat'));
  },
});
captureChat('club-message-menu', {
  steps: ({page}) => page.getByText(CLUB_MESSAGE).click(),
});
captureChat('club-reactions', {
  steps: ({page, t}) => pressButton(page, `${t('chat.reactions.thumbs_up')} 1`),
});
captureChat('club-attachments', {
  steps: ({page, t}) => pressButton(page, t('chat.composer.attach')),
});
captureChat('club-camera-denied', {
  steps: async ({page, t}) => {
    await page.context().grantPermissions([]);
    await pressButton(page, t('chat.composer.attach'));
    await pressButton(page, t('photos.takePhoto'));
  },
});
captureChat('club-spoiler-form', {
  treatments: ['large-text'],
  steps: async ({page, t}) => {
    await pressButton(page, t('chat.composer.attach'));
    await pressButton(page, t('posts.composer.markSpoiler'));
    await page.getByRole('textbox', {name: t('chat.spoiler.page')}).fill('146');
  },
});
captureChat('club-draft', {
  steps: async ({page, t}) => {
    await page.getByText(CLUB_MESSAGE).click();
    await pressButton(page, t('chat.message.reply'));
    await pressButton(page, t('chat.composer.attach'));
    await pressButton(page, t('chat.composer.shareBook'));
    await pressButton(page, 'Saatleri Ayarlama Enstitüsü');
    await page
      .getByRole('textbox', {name: t('chat.composer.label')})
      .fill('Bendeki baskı bu @ze');
  },
});
captureChat('club-menu', {
  steps: ({page, t}) => pressButton(page, t('chat.menu.label')),
});
captureChat('club-blocked-messages', {
  steps: async ({page, t}) => {
    await pressButton(page, t('chat.menu.label'));
    await pressButton(page, t('chat.blockedMessages.title'));
  },
});
captureChat('club-failed-and-typing', {
  toServer: (frame, app) => {
    const [, packetId] = SEND_FRAME_PATTERN.exec(frame) ?? [];
    if (!packetId) {
      return frame;
    }
    const [, {channel}] = JSON.parse(frame.slice(frame.indexOf('[')));
    const user = {id: 'typing-user', displayName: 'Zeynep Er'};
    app.send(`43${packetId}[{"error": {"code": "network_error"}}]`);
    app.send(
      `42${JSON.stringify(['typing', {channel, user, isTyping: true}])}`,
    );
    return null;
  },
  steps: ({page, t}) => sendFailingMessage(page, t),
});
captureChat('failed-messages', {
  link: getConversationLink('q=zeynep'),
  toServer: (frame, app) => {
    const [, packetId] = SEND_FRAME_PATTERN.exec(frame) ?? [];
    if (packetId) {
      app.send(`43${packetId}[{"error": {"code": "not_found"}}]`);
    }
    return packetId ? null : frame;
  },
  steps: async ({page, t}) => {
    await sendFailingMessage(page, t);
    await page
      .getByRole('button', {name: t('common.back'), exact: true})
      .click();
    await page.getByRole('tab', {name: t('common.tabs.messages')}).click();
    await pressButton(page, t('common.show'));
  },
});

captureChat('poll-dates', {
  link: buildClubLink('Uzak Gezegenler', '?tab=chat'),
  treatments: ['large-text'],
});
captureChat('poll-tied', {link: buildClubLink('Şiir Saati', '?tab=chat')});

captureChat('club-offline', {
  steps: async ({page, t}) => {
    await page.context().setOffline(true);
    await page.getByText(t('chat.unavailable.title')).waitFor();
  },
});
captureChat('club-longest-names', {
  toApp: frame =>
    frame.replace(/^(43\d+)(.*)$/, (_match, prefix: string, json: string) =>
      prefix.concat(JSON.stringify(JSON.parse(json), lengthenText)),
    ),
});
captureScreen('club-loading', {
  link: CLUB_CHAT_LINK,
  prepare: ({page}) =>
    interceptSocket(page, {
      toServer: frame => (frame.includes('"channel:join"') ? null : frame),
    }),
});
captureScreen('club-unavailable', {
  link: CLUB_CHAT_LINK,
  prepare: ({page}) => interceptSocket(page, {toApp: () => null}),
  steps: ({page, t}) => page.getByText(t('chat.unavailable.title')).waitFor(),
});
