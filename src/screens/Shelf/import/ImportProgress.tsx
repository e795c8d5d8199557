import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Column from '../../../components/ui/Column';
import CoversIllustration from '../../../components/ui/CoversIllustration';
import ProgressBar from '../../../components/ui/ProgressBar';
import ScrollContent from '../../../components/ui/ScrollContent';
import type {ShelfImport} from '../../../services/api/generated/types.gen';

type Props = {shelfImport: ShelfImport};

const ImportProgress = ({shelfImport}: Props) => {
  const {t} = useTranslation();
  const {state, rowCount, statusCounts, outcomeCounts} = shelfImport;
  const isMatching = state === 'matching';
  const title = t(
    isMatching ? 'imports.progress.matching' : 'imports.progress.applying',
  );
  const processedCount = isMatching
    ? rowCount - statusCounts.queued
    : Object.values(outcomeCounts).reduce((sum, count) => sum + count);

  return (
    <ScrollContent>
      <Column flex justify="center" gap="lg" padding="xl">
        <Column align="center">
          <CoversIllustration />
        </Column>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <Column gap="sm">
          <ProgressBar
            label={title}
            progress={processedCount ? processedCount / rowCount : undefined}
          />
          <AppText variant="secondaryStrong" align="center">
            {t('imports.progress.count', {processedCount, rowCount})}
          </AppText>
        </Column>
        <AppText color="textSecondary" align="center">
          {t('imports.progress.message')}
        </AppText>
      </Column>
    </ScrollContent>
  );
};

export default ImportProgress;
