import i18next from 'i18next';

import {formatDate} from '../../utils/dates';
import {ApiError} from './ApiError';

export const getSuspensionMessage = (suspendedUntil: string | null): string =>
  suspendedUntil
    ? i18next.t('auth.suspension.until', {
        date: formatDate(suspendedUntil, 'dateTime'),
      })
    : i18next.t('auth.suspension.permanent');

/** Describes any error in the user's language. */
export const getErrorMessage = (error: unknown): string => {
  const fallback = i18next.t('errors.unknown');
  if (!(error instanceof ApiError)) {
    return fallback;
  }
  return error.code === 'account_suspended'
    ? getSuspensionMessage(error.suspendedUntil)
    : i18next.t(`errors.${error.code}`, {defaultValue: fallback});
};
