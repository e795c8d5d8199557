import type tr from '../tr/account';
import type {Translation} from '../types';

const account: Translation<typeof tr> = {
  title: 'Account',
  signInSection: 'Sign-in and security',
  dataSection: 'Your data',
  currentPassword: 'Current password',
  newPassword: 'New password',
  code: {
    heading: 'Check your inbox',
    description: 'We sent a code to {{email}}. It is valid for 10 minutes.',
    label: 'Code',
    format: 'Enter the {{length}}-digit code from the e-mail.',
    send: 'Send code',
    resend: 'Send a new code',
    resendIn: 'Send a new code ({{seconds}} s)',
    changeEmail: 'Use another address',
    resent: 'A new code is on its way.',
  },
  passwordReset: {
    title: 'Reset password',
    heading: 'It happens to everyone',
    description:
      'Enter your e-mail and we’ll send you a code to choose a new password.',
    codeDescription:
      'If {{email}} has an account, we sent it a code that is valid for 10 minutes.',
    submit: 'Save and sign in',
  },
  passwordChange: {
    title: 'Change password',
    heading: 'Choose a new password',
    description: 'Saving it signs out your other devices.',
    forgottenHint:
      'If you forgot your password, sign out and reset it from the sign-in screen.',
    success: 'Your password is changed.',
  },
  emailChange: {
    title: 'Change e-mail',
    heading: 'What’s your new address?',
    description:
      'We’ll send a code to it. Until you confirm, {{email}} stays in use.',
    newEmail: 'New e-mail',
    unchanged: 'You already use this address.',
    success: 'Your e-mail is changed.',
  },
  emailVerification: {
    title: 'Verify e-mail',
    heading: 'Hear from your clubs',
    description:
      'Notification e-mails go only to verified addresses. We’ll send a code to {{email}}.',
    banner: 'Until then, we can’t send you notification e-mails.',
    action: 'Verify your e-mail',
    verified: 'E-mail verified',
    success: 'Your address is verified.',
  },
  otherSessions: {
    title: 'Sign out other devices',
    confirmTitle: 'Sign out everywhere else?',
    confirmMessage: 'You stay signed in on this device only.',
    confirm: 'Sign them out',
    success: 'Your other devices are signed out.',
  },
  export: {title: 'Export my data', description: 'All of it in one JSON file'},
  deletion: {
    title: 'Delete account',
    warning: 'This can’t be undone. You may want to export your data first.',
    profile: {
      title: 'Your profile and shelf are erased',
      description:
        'So are your e-mail, name, photo, ratings, follows and memberships.',
    },
    clubs: {
      title: 'Clubs that you own are passed on',
      description:
        'To the longest-serving organiser, or else member. A club with no one left is deleted.',
    },
    content: {
      title: 'What you wrote loses your name',
      description: 'It stays under “Deleted reader” unless you erase it.',
    },
    footnote: 'Reports and moderation decisions are kept.',
    eraseContent: 'Also erase what I shared',
    eraseContentDescription:
      'Posts, comments, margin notes, messages and photos',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmKeeping:
      'Your account is deleted for good. What you shared stays under “Deleted reader”.',
    confirmErasing: 'Your account and what you shared are deleted for good.',
    confirm: 'Delete for good',
    success: 'Your account is deleted. Thank you for reading with us.',
  },
  errors: {
    incorrect_password: 'This password isn’t right.',
    invalid_code:
      'This code is wrong or no longer valid. Check it or ask for a new one.',
  },
};

export default account;
