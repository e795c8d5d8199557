import type tr from '../tr/notifications';
import type {Translation} from '../types';

const notifications: Translation<typeof tr> = {
  title: 'Notifications',
  new: 'New',
  dismiss: 'Dismiss',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Likes, comments and news from your clubs gather here.',
  settings: {
    title: 'Notification settings',
    description:
      'Alerts arrive only while Derkenar is open. Important club and event news can also reach you by e-mail.',
    mail: '{{category}} by e-mail',
    footnote:
      'We always tell you about decisions on your account, reports and book suggestions.',
  },
  categories: {
    likes: {title: 'Likes', description: 'When your post is liked'},
    comments: {title: 'Comments', description: 'When your post gets a comment'},
    mentions: {title: 'Mentions', description: 'When someone mentions you'},
    follows: {title: 'New followers', description: 'When someone follows you'},
    messages: {
      title: 'Messages',
      description: 'Direct messages and club chats',
    },
    clubs: {title: 'Clubs', description: 'Requests, announcements, calls'},
    events: {title: 'Events', description: 'Reminders, changes, cancellations'},
    readings: {
      title: 'Reading together',
      description: 'Polls, checkpoints, margin notes',
    },
  },
  errors: {},
};

export default notifications;
