import type tr from '../tr/safety';
import type {Translation} from '../types';

const safety: Translation<typeof tr> = {
  reasons: {
    harassment: 'Harassment',
    bullying: 'Bullying',
    racism: 'Racism',
    homophobia: 'Homophobia',
    misogyny: 'Misogyny',
    spam: 'Spam',
    other: 'Other',
    flagged_term: 'Flagged term',
  },
  targetTypes: {
    post: 'Post',
    comment: 'Comment',
    user: 'Profile',
    message: 'Message',
    club: 'Club',
    note: 'Margin note',
    note_reply: 'Note reply',
    event: 'Event',
    join_note: 'Join note',
  },
  report: {
    title: 'Report',
    reason: 'What is wrong?',
    reasonRequired: 'Choose a reason.',
    note: 'Note',
    notePlaceholder: 'Anything the moderators should know?',
    evidence: {
      content:
        'We never say who reported. Moderators keep a copy, even if the content is deleted.',
      message:
        'We never say who reported. Moderators receive this message and the few before it.',
      user: 'We never say who reported. Moderators receive this reader’s profile and their latest messages and comments to you.',
    },
    submit: 'Send report',
    sent: {
      title: 'Thanks for telling us',
      message: 'A moderator will review it, and we will tell you the outcome.',
    },
    repeated: {
      title: 'You already reported this',
      message:
        'We have your first report, so there is no need to send another.',
    },
  },
  block: {
    action: 'Block',
    hint: 'You and @{{handle}} will not see each other',
    offer:
      'If you block @{{handle}}, you cannot see or write to each other. They get no notification.',
    done: '@{{handle}} is blocked',
  },
  blockedUsers: {
    title: 'Blocked readers',
    explanation:
      'You and the readers you block do not see each other’s profiles, posts or messages. Tap a name to report them.',
    emptyTitle: 'You have blocked no one',
    emptyMessage:
      'If someone bothers you, block them from the menu of their post, message or profile.',
    unblock: 'Unblock',
    unblocked: '@{{handle}} is no longer blocked',
  },
  handleReport: {
    title: 'Report by handle',
    description: 'You can also report someone who has blocked you.',
    handle: 'Handle',
    notFound: 'No reader has this handle.',
  },
  termPrompt: {
    title: 'Want to take another look?',
    message:
      'What you wrote could hurt someone: {{terms}}. If you send it as it is, a moderator will read it too.',
    confirm: 'Send anyway',
  },
  snapshot: {noText: 'No text'},
  sanctions: {
    title: 'Account status',
    emptyTitle: 'All is well',
    emptyMessage:
      'Moderators have taken no action on your account. If they ever do, you can see it and appeal here.',
    removal: 'Content removed',
    temporarySuspension: 'Suspended for 7 days',
    permanentSuspension: 'Suspended permanently',
    endDate: 'Until {{date}}',
    reversed: 'Decision reversed',
  },
  appeal: {
    action: 'Appeal',
    title: 'Appeal',
    text: 'Why do you think the decision is wrong?',
    hint: 'You can appeal each decision once.',
    submit: 'Send appeal',
    sent: 'Your appeal is with the moderators',
    states: {
      open: 'Appeal under review',
      accepted: 'Appeal accepted',
      rejected: 'Appeal rejected',
    },
  },
  errors: {
    report_limit_reached:
      'You can send 20 reports in 24 hours. Meanwhile, you can block anyone who bothers you.',
    appeal_unavailable: 'This decision has already been appealed or reversed.',
  },
};

export default safety;
