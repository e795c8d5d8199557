import type tr from '../tr/auth';
import type {Translation} from '../types';

const auth: Translation<typeof tr> = {
  createAccount: 'Create account',
  signIn: 'Sign in',
  sessionExpired: 'Your session has ended. Sign in again to continue.',
  welcome: {
    tagline: 'Books grow when read together.',
    description:
      'Join clubs in your city, share what you read and meet other readers.',
  },
  fields: {
    displayName: 'Display name',
    handle: 'Handle',
    email: 'E-mail',
    password: 'Password',
  },
  signUpForm: {
    heading: 'Join the readers',
    description:
      'Your shelf, your clubs and your reading friends in one place.',
    handleRules: '3–20 characters: a–z, digits and underscores.',
    handleAvailable: '@{{handle}} is available.',
    cityHint: 'We show clubs and readers near you first.',
  },
  signInForm: {
    heading: 'Welcome back',
    description: 'Pick up at the page where you left off.',
    forgotPassword: 'Forgot your password?',
  },
  rules: {
    title: 'Community rules',
    description:
      'A few promises, so that everyone here can read and talk at ease.',
    respect: {
      title: 'Debate the book, not the reader',
      text: 'There is no room for harassment, bullying or threats.',
    },
    inclusion: {
      title: 'Everyone belongs here',
      text: 'Racism, homophobia and misogyny are not allowed.',
    },
    content: {
      title: 'Protect the joy of reading',
      text: 'Mark your spoilers, and post no ads or spam.',
    },
    reporting: {
      title: 'Tell us when something is wrong',
      text: 'You can report and block. No one learns who reported them.',
    },
    enforcement:
      'Content that breaks the rules is removed, and the account may be suspended.',
    accept: 'I accept the rules',
  },
  signOut: {
    action: 'Sign out',
    title: 'You have unsent changes',
    message_one: 'Signing out now deletes {{count, number}} unsent change.',
    message_other: 'Signing out now deletes {{count, number}} unsent changes.',
    drafts_one: '{{count, number}} draft on this phone will be deleted.',
    drafts_other: '{{count, number}} drafts on this phone will be deleted.',
    confirm: 'Delete and sign out',
  },
  suspension: {
    until: 'Your account is suspended until {{date}}.',
    permanent: 'Your account is permanently suspended.',
    details: 'Details',
  },
  errors: {
    email_taken: 'An account with this e-mail already exists.',
    forbidden: 'You don’t have permission to do that.',
    handle_taken: 'This handle is taken.',
    internal_error: 'There is a problem on our side. Try again in a moment.',
    invalid_credentials: 'Incorrect e-mail or password.',
    invalid_input: 'Some details aren’t valid. Check them and try again.',
    not_found: 'This was deleted or is no longer available to you.',
    payload_too_large: 'That is too large to send.',
    rate_limited: 'Too many attempts. Wait a while and try again.',
    rules_not_accepted: 'Accept the community rules first.',
    service_unavailable:
      'Derkenar can’t respond right now. Try again in a moment.',
    unauthorized: 'You need to sign in again.',
  },
};

export default auth;
