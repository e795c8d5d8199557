import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../components/ui/Button';
import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useCheckpoints} from '../../hooks/useCheckpoints';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useReading} from '../../hooks/useReadings';
import type {ScreenProps} from '../../navigation/routes';
import type {Checkpoint} from '../../services/api/generated/types.gen';
import ReadingSkeleton from './ReadingSkeleton';
import CheckpointList from './schedule/CheckpointList';
import CheckpointSheet from './schedule/CheckpointSheet';

const ReadingScheduleScreen = ({route}: ScreenProps<'ReadingSchedule'>) => {
  const {t} = useTranslation();
  const readingQuery = useReading(route.params.readingId);
  const checkpointsQuery = useCheckpoints(route.params.readingId);
  const sheet = useDisclosure();
  const [editedCheckpoint, setEditedCheckpoint] = useState<Checkpoint>();
  const loadedReading = getVisibleData(readingQuery);
  const canEdit = loadedReading?.canManage && !loadedReading.finishedAt;

  const openEditor = (checkpoint?: Checkpoint) => {
    setEditedCheckpoint(checkpoint);
    sheet.open();
  };

  return (
    <Screen
      header={<ScreenHeader title={t('readings.schedule.title')} />}
      footer={
        canEdit && (
          <Button
            icon="plus"
            label={t('readings.schedule.add')}
            onPress={() => openEditor()}
          />
        )
      }>
      <QueryContent
        query={readingQuery}
        skeleton={<ReadingSkeleton hasHeader />}>
        {reading => (
          <>
            <CheckpointList
              reading={reading}
              query={checkpointsQuery}
              onEdit={canEdit ? openEditor : undefined}
            />
            <CheckpointSheet
              reading={reading}
              checkpoint={editedCheckpoint}
              visible={sheet.isOpen}
              onClose={sheet.close}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};

export default ReadingScheduleScreen;
