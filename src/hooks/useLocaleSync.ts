import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {getLanguage} from '../i18n/i18n';
import type {Language} from '../i18n/languages';
import {updateCurrentUser} from '../services/api/generated/sdk.gen';
import {setCurrentUser} from '../stores/sessionStore';
import {useCurrentUser} from './useCurrentUser';
import {useIsOnline} from './useIsOnline';

/**
 * Saves the app's language as the user's locale, which pushes and mail use.
 * A failed attempt is repeated at the next start or reconnection.
 */
export const useLocaleSync = (): void => {
  // Subscribes to changes of the language.
  useTranslation();
  const language = getLanguage();
  const savedLocale = useCurrentUser().locale;
  const isOnline = useIsOnline();
  const {mutate: saveLocale} = useMutation({
    mutationFn: (locale: Language) => updateCurrentUser({body: {locale}}),
    onSuccess: ({data}) => setCurrentUser(data),
    scope: {id: 'locale'},
    meta: {handledErrorCodes: 'all'},
  });

  useEffect(() => {
    if (isOnline && language !== savedLocale) {
      saveLocale(language);
    }
  }, [isOnline, language, savedLocale, saveLocale]);
};
