import {useEffect} from 'react';

import {closeReportSheet, useSafetyStore} from '../../stores/safetyStore';
import ReportSheet from './ReportSheet';
import TermPrompt from './TermPrompt';

/** The session's one report sheet and one flagged-term prompt. */
const SafetyOverlays = () => {
  const reportTarget = useSafetyStore(state => state.reportTarget);
  // The store outlives the session, and the next account must not see the sheet.
  useEffect(() => closeReportSheet, []);

  return (
    <>
      <ReportSheet target={reportTarget} onClose={closeReportSheet} />
      <TermPrompt />
    </>
  );
};

export default SafetyOverlays;
