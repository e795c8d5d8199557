import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {closeSafetyOverlays, useSafetyStore} from '../../stores/safetyStore';
import ConfirmDialog from '../ui/ConfirmDialog';
import ReportSheet from './ReportSheet';

/** The session's one report sheet and one flagged-term prompt. */
const SafetyOverlays = () => {
  const {t} = useTranslation();
  const {reportTarget, termPrompt} = useSafetyStore();

  useEffect(() => closeSafetyOverlays, []);

  const handleConfirmText = () => {
    closeSafetyOverlays();
    termPrompt?.onConfirm();
  };

  return (
    <>
      <ReportSheet target={reportTarget} onClose={closeSafetyOverlays} />
      <ConfirmDialog
        visible={termPrompt !== null}
        title={t('safety.termPrompt.title')}
        message={t('safety.termPrompt.message', {
          terms: termPrompt?.terms.map(term => `“${term}”`).join(', ') ?? '',
        })}
        confirmLabel={t('safety.termPrompt.confirm')}
        cancelLabel={t('common.form.keepEditing')}
        onConfirm={handleConfirmText}
        onClose={closeSafetyOverlays}
      />
    </>
  );
};

export default SafetyOverlays;
