import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDiscardOutboxItem, useUploadProgress} from '../../hooks/useOutbox';
import {ApiError} from '../../services/api/ApiError';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import type {OutboxItem} from '../../services/outbox/outboxItem';
import {retryOutboxItem} from '../../stores/outboxStore';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Column from '../ui/Column';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconLabel from '../ui/IconLabel';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';

type Props = {item: OutboxItem};

const PendingStatus = ({item}: Props) => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const progress = useUploadProgress(item.id);

  if (!isOnline) {
    return <IconLabel icon="clock" label={t('offline.outbox.pending')} />;
  }
  if (progress === undefined) {
    return (
      <IconLabel icon="cloud-upload" label={t('offline.outbox.sending')} />
    );
  }
  return (
    <>
      <IconLabel icon="cloud-upload" label={t('offline.outbox.uploading')} />
      <ProgressBar progress={progress} label={t('offline.outbox.uploading')} />
    </>
  );
};

const RefusalActions = ({item}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  const handleEdit = () =>
    item.type === 'post'
      ? navigation.navigate('Composer', {outboxItemId: item.id})
      : navigation.navigate('BookDetail', {bookId: item.book.id});

  return (
    <>
      <Button
        size="small"
        label={t('common.retry')}
        onPress={() => retryOutboxItem(item.id)}
      />
      <Button
        size="small"
        variant="secondary"
        label={t('common.edit')}
        onPress={handleEdit}
      />
    </>
  );
};

/** The progress or refusal of a queued item, and what the user can do about it. */
const OutboxItemStatus = ({item}: Props) => {
  const {t} = useTranslation();
  const discardItem = useDiscardOutboxItem();
  const dialog = useDisclosure();

  const handleDiscard = () => {
    dialog.close();
    discardItem(item);
  };

  return (
    <Column gap="xs">
      {item.error && (
        <Banner
          rounded
          tone="error"
          icon="circle-alert"
          title={t('offline.outbox.refused')}
          message={getErrorMessage(new ApiError(item.error))}
        />
      )}
      <Row wrap gap="sm">
        {item.error ? (
          <RefusalActions item={item} />
        ) : (
          <Column flex gap="xs">
            <PendingStatus item={item} />
          </Column>
        )}
        <Button
          size="small"
          variant="secondary"
          label={t('offline.outbox.discard')}
          onPress={dialog.open}
        />
      </Row>
      <ConfirmDialog
        visible={dialog.isOpen}
        title={t(`offline.outbox.discardTitle.${item.type}`)}
        message={t('offline.outbox.discardMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDiscard}
        onClose={dialog.close}
      />
    </Column>
  );
};

export default OutboxItemStatus;
