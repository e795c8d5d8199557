import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useFlaggedTerms} from '../../hooks/useFlaggedTerms';
import {closeTermPrompt, useSafetyStore} from '../../stores/safetyStore';
import ConfirmDialog from '../ui/ConfirmDialog';

/** The dialog that `useConfirmText` opens. It also keeps the term list loaded. */
const TermPrompt = () => {
  const {t} = useTranslation();
  const prompt = useSafetyStore(state => state.termPrompt);
  useFlaggedTerms();
  useEffect(() => closeTermPrompt, []);

  const handleConfirm = () => {
    closeTermPrompt();
    prompt?.onConfirm();
  };

  return (
    <ConfirmDialog
      visible={prompt !== null}
      title={t('safety.termPrompt.title')}
      message={t('safety.termPrompt.message', {
        terms: prompt?.terms.map(term => `“${term}”`).join(', ') ?? '',
      })}
      confirmLabel={t('safety.termPrompt.confirm')}
      cancelLabel={t('common.form.keepEditing')}
      onConfirm={handleConfirm}
      onClose={closeTermPrompt}
    />
  );
};

export default TermPrompt;
