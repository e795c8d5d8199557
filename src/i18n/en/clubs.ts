import type tr from '../tr/clubs';
import type {Translation} from '../types';

const clubs: Translation<typeof tr> = {
  create: 'Create a club',
  memberCount_one: '{{count, number}} member',
  memberCount_other: '{{count, number}} members',
  requestCount_one: '{{count, number}} request to join',
  requestCount_other: '{{count, number}} requests to join',
  nextEvent: 'Meets {{date}}',
  openChat: 'Open chat: {{name}}',
  visibility: {
    open: 'Open',
    approval: 'Approval required',
  },
  format: {
    in_person: 'In person',
    online: 'Online',
    both: 'In person and online',
  },
  roles: {
    owner: 'Owner',
    admin: 'Admin',
  },
  list: {
    mine: 'My clubs',
    discover: 'Discover',
    search: 'Search clubs',
    closeSearch: 'Close search',
    emptyTitle: 'Reading is better together',
    emptyMessage: 'Join a club in your city or start your own.',
    findClub: 'Find a club',
    noMatchTitle: 'No club found',
    noMatchMessage: 'If the club you want isn’t here yet, you can start it.',
    clearFilters: 'Clear filters',
  },
  membership: {
    join: 'Join',
    request: 'Request to join',
    requested: 'Request sent',
    joined: 'Welcome to the club',
    requestMessage:
      'The club’s organisers will see your request. We’ll tell you when they answer.',
    note: 'Note',
    notePlaceholder: 'Say a little about yourself and what you read',
    sendRequest: 'Send request',
    withdrawTitle: 'Withdraw your request?',
    withdrawMessage: 'You can ask again later.',
    withdraw: 'Withdraw request',
  },
  detail: {
    title: 'Club',
    tabs: {
      chat: 'Chat',
      events: 'Events',
      posts: 'Posts',
      members: 'Members',
    },
    about: 'About and rules',
    rules: 'Club rules',
    noRules:
      'This club has no rules of its own. The community rules apply here too.',
    founded: 'Founded in {{date}}',
    review: 'Review',
    openClub: 'Opens the club’s page',
    chatLockedTitle: 'Chat is for members',
    chatLockedMessage: 'Join the club to read along and have your say.',
    writePost: 'Write a post',
    noPostsTitle: 'No posts yet',
    noPostsMessage: 'What members share with this club appears here.',
    noMembersTitle: 'No members to show',
  },
  menu: {
    share: 'Share club',
    edit: 'Edit club',
    leave: 'Leave club',
    leaveTitle: 'Leave this club?',
    leaveMessage: 'You’ll lose the chat and your seats at upcoming events.',
    left: 'You left the club',
    successorTitle: 'Hand over the club first',
    successorMessage:
      'You own this club. Choose who takes it over before you leave.',
    transferAndLeave: 'Transfer and leave',
    noSuccessorTitle: 'There is no other member',
    noSuccessorMessage: 'Invite someone to take it over, or delete the club.',
    delete: 'Delete club',
    deleteTitle: 'Delete this club?',
    deleteMessage:
      'The chat closes for everyone and upcoming events are cancelled. This can’t be undone.',
    deleted: 'Club deleted',
  },
  editor: {
    newTitle: 'New club',
    submit: 'Create club',
    addCover: 'Add a cover photo',
    changeCover: 'Change the cover',
    name: 'Club name',
    description: 'Description',
    descriptionPlaceholder: 'What do you read, and how often do you meet?',
    format: 'How do you meet?',
    bothFormats: 'Both',
    visibility: 'Who can join?',
    openHint: 'Anyone joins at once. Everyone can see the posts and members.',
    approvalHint:
      'Organisers approve requests. Only members see the posts and members.',
    pendingRequests_one:
      'Saving will accept {{count, number}} pending request.',
    pendingRequests_other:
      'Saving will accept {{count, number}} pending requests.',
    rulesPlaceholder: 'For example: Criticise the book, not the reader.',
  },
  manager: {
    title: 'Manage members',
    tabs: {
      requested: 'Requests',
      active: 'Members',
      removed: 'Removed',
    },
    noRequestsTitle: 'No pending requests',
    noRequestsMessage: 'Readers who ask to join appear here.',
    noRemovedTitle: 'No one has been removed',
    noRemovedMessage: 'Anyone you remove stays here until you let them rejoin.',
    selectUser: 'Select {{name}}',
    manageUser: 'Manage {{name}}',
    promote: 'Make admin',
    demote: 'Remove as admin',
    transfer: 'Transfer ownership',
    transferTitle: 'Transfer ownership?',
    transferMessage:
      '{{name}} will own the club. You will stay on as an admin.',
    remove: 'Remove from club',
    removeTitle: 'Remove from the club?',
    removeMessage:
      '{{name}} won’t be able to rejoin until an organiser allows it.',
    allow: 'Allow back',
    allowHint: 'A reader you allow back can join the club again if they wish.',
    adminsOnly: 'Only the club’s organisers can see this page.',
  },
  invitation: {
    invite: 'Invite',
    title: 'Invitation',
    sheetTitle: 'Invite to the club',
    explanation:
      'Anyone with the link or the code joins without waiting for approval.',
    code: 'Invitation code',
    copyCode: 'Copy code',
    shareLink: 'Share link',
    shareMessage:
      '{{name}} invites you to read together. Invitation code: {{code}}',
    noneTitle: 'Bring everyone with one link',
    create: 'Create invitation',
    revoke: 'Revoke invitation',
    revokeTitle: 'Revoke this invitation?',
    revokeMessage:
      'The link and code you shared will stop working. Those who joined stay in the club.',
    haveCode: 'I have an invitation code',
    codeTitle: 'A club is waiting for you',
    codeMessage: 'Enter the eight-character code from the club’s organiser.',
    invalidCode: 'A code has eight letters and digits.',
    invited: 'You’re invited to this club',
    accept: 'Join the club',
    alreadyMember: 'You’re a member of this club',
    openClub: 'Open the club',
    notFoundTitle: 'This invitation isn’t valid',
    enterAnother: 'Enter a code',
  },
  errors: {
    members_only: 'This is for the club’s members only.',
    removed_from_club:
      'You were removed from this club. You can rejoin once an organiser allows it.',
    owner_cannot_leave: 'Transfer the club to another member first.',
    membership_changed:
      'This membership has just changed. Refresh the list and try again.',
    invitation_not_found:
      'The code may be mistyped or revoked. Ask the organiser for a new one.',
  },
};

export default clubs;
