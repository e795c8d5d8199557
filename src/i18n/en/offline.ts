import type tr from '../tr/offline';
import type {Translation} from '../types';

const offline: Translation<typeof tr> = {
  title: 'Offline',
  waiting: 'Waiting for a connection',
  pendingCount_one: '{{count, number}} change waiting',
  pendingCount_other: '{{count, number}} changes waiting',
  refusedCount_one: '{{count, number}} change couldn’t be sent',
  refusedCount_other: '{{count, number}} changes couldn’t be sent',
  outbox: {
    title: 'Outbox',
    description:
      'Your changes are kept on this phone and sent in order once you’re connected.',
    emptyTitle: 'Everything is sent',
    emptyMessage: 'Posts and shelf changes that you make offline wait here.',
    pending: 'Queued',
    sending: 'Sending',
    uploading: 'Uploading photos',
    refused: 'Not sent',
    discard: 'Discard',
    discardTitle: {post: 'Discard this post?', shelf: 'Discard this change?'},
    discardMessage: 'It won’t be sent, and you can’t get it back.',
    shelfRemoval: 'Remove from shelf',
    shelfUpdate: 'Update shelf entry',
    rating: 'Rated {{rating, number}}',
  },
  errors: {},
};

export default offline;
