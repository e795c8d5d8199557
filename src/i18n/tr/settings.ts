const settings = {
  title: 'Ayarlar',
  accountDescription: 'E-posta, şifre ve verilerin',
  shelfImport: 'Rafı içe ya da dışa aktar',
  preferences: 'Tercihler',
  language: 'Dil',
  theme: 'Tema',
  themes: {dark: 'Koyu', light: 'Açık', system: 'Sistem'},
  moderation: 'Moderasyon',
  moderationQueue: 'Şikâyetler',
  catalogEditor: 'Katalog',
  about: 'Derkenar hakkında',
  pages: {
    rules: 'Topluluk kuralları',
    privacy: 'Gizlilik bildirimi',
    'account-deletion': 'Hesap silme hakkında',
    contact: 'İletişim',
  },
  errors: {},
} as const;

export default settings;
