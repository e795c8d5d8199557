import {useTranslation} from 'react-i18next';

import {buildShareLink} from '../config/links';
import {useServices} from '../context/ServicesContext';
import {showErrorToast} from '../services/toast';

type SharedResource = Parameters<typeof buildShareLink>[1];

/** Returns a function that opens the share sheet on the link of a resource. */
export const useShareLink = () => {
  const {t} = useTranslation();
  const {apiUrl, sharing} = useServices();

  return (resource: SharedResource, id: string, message?: string) =>
    sharing
      .shareLink({url: buildShareLink(apiUrl, resource, id), message})
      .catch(() => showErrorToast(t('common.errors.unknown')));
};
