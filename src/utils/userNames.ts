import i18next from 'i18next';

export const getUserName = (user: {
  displayName: string;
  isDeleted: boolean;
}): string =>
  user.isDeleted ? i18next.t('common.deletedUser') : user.displayName;
