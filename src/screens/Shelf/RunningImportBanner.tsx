import {useTranslation} from 'react-i18next';

import Banner from '../../components/ui/Banner';
import {
  useRecentShelfImports,
  useShelfImport,
} from '../../hooks/useShelfImports';

const ImportBanner = ({importId}: {importId: string}) => {
  const {t} = useTranslation();
  const {data: shelfImport} = useShelfImport(importId);

  return (
    shelfImport?.state === 'applying' && (
      <Banner icon="hourglass" message={t('imports.progress.applying')} />
    )
  );
};

/** Polls an import whose screen the user has left, so that the shelf fills when it ends. */
const RunningImportBanner = () => {
  const runningImport = useRecentShelfImports().data?.find(
    ({state}) => state === 'applying',
  );

  return runningImport && <ImportBanner importId={runningImport.id} />;
};

export default RunningImportBanner;
