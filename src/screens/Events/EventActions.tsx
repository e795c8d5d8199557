import {useTranslation} from 'react-i18next';

import {useSafetyActions} from '../../components/safety/useSafetyActions';
import ActionSheet from '../../components/ui/ActionSheet';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import IconButton from '../../components/ui/IconButton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useCancelEvent} from '../../hooks/useEvents';
import {useShareLink} from '../../hooks/useShareLink';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {isAdminRole} from '../../utils/clubMembership';
import {formatDate} from '../../utils/dates';
import {isEventUpcoming} from '../../utils/events';
import {joinDetails} from '../../utils/text';

type Props = {event: ClubEvent};

const EventMenu = ({event}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const cancelEvent = useCancelEvent(event.id);
  const menu = useDisclosure();
  const cancelDialog = useDisclosure();
  const {id, clubId} = event;
  const safetyActions = useSafetyActions('event', id);
  const isAdmin = isAdminRole(event.viewerRole);
  const isEditable = isAdmin && isEventUpcoming(event);

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t('common.moreOptions')}
        onPress={menu.open}
      />
      <ActionSheet
        visible={menu.isOpen}
        onClose={menu.close}
        title={event.title}
        actions={[
          isEditable && {
            label: t('events.menu.edit'),
            icon: 'pencil',
            onPress: () =>
              navigation.navigate('EventEditor', {clubId, eventId: id}),
          },
          isAdmin && {
            label: t('events.menu.duplicate'),
            icon: 'copy',
            onPress: () =>
              navigation.navigate('EventEditor', {clubId, sourceEventId: id}),
          },
          ...(event.isViewerAuthor ? [] : safetyActions),
          isEditable && {
            label: t('events.menu.cancel'),
            icon: 'calendar-x',
            destructive: true,
            onPress: cancelDialog.open,
          },
        ]}
      />
      <ConfirmDialog
        visible={cancelDialog.isOpen}
        title={t('events.menu.cancelTitle')}
        message={t('events.menu.cancelMessage')}
        confirmLabel={t('events.menu.cancel')}
        cancelLabel={t('events.menu.keep')}
        loading={cancelEvent.isPending}
        onConfirm={() =>
          cancelEvent.mutate(undefined, {onSettled: cancelDialog.close})
        }
        onClose={cancelDialog.close}
      />
    </>
  );
};

const EventActions = ({event}: Props) => {
  const {t} = useTranslation();
  const shareLink = useShareLink();
  const message = joinDetails(
    event.title,
    formatDate(event.startsAt, 'dateTime'),
  );

  return (
    <>
      <IconButton
        icon="share"
        label={t('common.share')}
        onPress={() => shareLink('events', event.id, message)}
      />
      <EventMenu event={event} />
    </>
  );
};

export default EventActions;
