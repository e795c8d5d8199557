import type tr from '../tr/settings';
import type {Translation} from '../types';

const settings: Translation<typeof tr> = {
  title: 'Settings',
  accountDescription: 'E-mail, password and your data',
  shelfImport: 'Import or export shelf',
  preferences: 'Preferences',
  language: 'Language',
  theme: 'Theme',
  themes: {dark: 'Dark', light: 'Light', system: 'System'},
  moderation: 'Moderation',
  moderationQueue: 'Moderation queue',
  catalogEditor: 'Catalogue editor',
  about: 'About Derkenar',
  pages: {
    rules: 'Community rules',
    privacy: 'Privacy notice',
    'account-deletion': 'About account deletion',
    contact: 'Contact',
  },
  errors: {},
};

export default settings;
