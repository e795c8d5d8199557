import {useTranslation} from 'react-i18next';

import ActionSheet from '../../components/ui/ActionSheet';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import IconButton from '../../components/ui/IconButton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useDeleteReading, useFinishReading} from '../../hooks/useReadings';
import type {ReadingDetail} from '../../services/api/generated/types.gen';

type Props = {reading: ReadingDetail};

const ReadingMenu = ({reading}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const finishDialog = useDisclosure();
  const deleteDialog = useDisclosure();
  const completion = useFinishReading(reading);
  const deletion = useDeleteReading(reading, navigation.goBack);
  const {id: readingId, clubId, canManage} = reading;
  const openHistory = () =>
    navigation.navigate('ReadingHistory', {clubId}, {pop: true});

  const handleFinished = () => {
    finishDialog.close();
    openHistory();
  };

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t('common.moreOptions')}
        onPress={menu.open}
      />
      <ActionSheet
        title={reading.book.title}
        visible={menu.isOpen}
        onClose={menu.close}
        actions={[
          {
            icon: 'calendar-check',
            label: t('readings.schedule.title'),
            onPress: () => navigation.navigate('ReadingSchedule', {readingId}),
          },
          {
            icon: 'history',
            label: t('readings.history.title'),
            onPress: openHistory,
          },
          canManage &&
            !reading.finishedAt && {
              icon: 'book-check',
              label: t('readings.finish.action'),
              onPress: finishDialog.open,
            },
          canManage &&
            reading.noteCount === 0 && {
              icon: 'trash',
              label: t('readings.delete.action'),
              destructive: true,
              onPress: deleteDialog.open,
            },
        ]}
      />
      <ConfirmDialog
        visible={finishDialog.isOpen}
        destructive={false}
        title={t('readings.finish.title')}
        message={t('readings.finish.message')}
        confirmLabel={t('readings.finish.action')}
        loading={completion.isPending}
        onConfirm={() =>
          completion.mutate(undefined, {onSuccess: handleFinished})
        }
        onClose={finishDialog.close}
      />
      <ConfirmDialog
        visible={deleteDialog.isOpen}
        title={t('readings.delete.title')}
        message={t('readings.delete.message')}
        confirmLabel={t('common.delete')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={deleteDialog.close}
      />
    </>
  );
};

export default ReadingMenu;
