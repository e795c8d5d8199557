import {useServices} from '../context/ServicesContext';
import {getLanguage} from '../i18n/i18n';
import {openWebLink} from '../services/openWebLink';

export type ServerPage = 'rules' | 'privacy' | 'contact' | 'account-deletion';

/** Returns a function that opens a page in the browser, in the app's language. */
export const useOpenServerPage = () => {
  const {apiUrl} = useServices();

  return (page: ServerPage) =>
    openWebLink(`${apiUrl}/${page}?locale=${getLanguage()}`);
};
