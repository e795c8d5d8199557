import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {showSuccessToast} from '../services/toast';

export const useCopyText = () => {
  const {t} = useTranslation();
  const {clipboard} = useServices();

  return async (text: string): Promise<void> => {
    await clipboard.copyText(text);
    showSuccessToast(t('common.copied'));
  };
};
