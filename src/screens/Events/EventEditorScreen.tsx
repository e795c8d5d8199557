import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AdminEditorFallback from '../../components/clubs/AdminEditorFallback';
import {getVisibleData} from '../../components/ui/QueryFallback';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useClub} from '../../hooks/useClubs';
import {useCreateEvent, useEvent, useUpdateEvent} from '../../hooks/useEvents';
import type {ScreenProps} from '../../navigation/routes';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import {pickChangedFields} from '../../utils/changedFields';
import {isAdminRole, isClubAdmin} from '../../utils/clubMembership';
import EventEditorForm from './EventEditorForm';
import {
  buildEventRequest,
  getDuplicateValues,
  getEventValues,
  getNewEventValues,
  type EventFormValues,
} from './eventForm';

type NewEditorProps = {clubId: string; defaultValues: EventFormValues};

const NewEventEditor = ({clubId, defaultValues}: NewEditorProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const createEvent = useCreateEvent(clubId);

  const openEvent = (event: ClubEvent) =>
    navigation.replace('EventDetail', {eventId: event.id});

  return (
    <EventEditorForm
      title={t('events.editor.newTitle')}
      submitLabel={t('events.editor.submit')}
      defaultValues={defaultValues}
      isSubmitting={createEvent.isPending}
      onSubmit={request => createEvent.mutate(request, {onSuccess: openEvent})}
    />
  );
};

const ExistingEventEditor = ({event}: {event: ClubEvent}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const updateEvent = useUpdateEvent(event.id);
  const [initialEvent] = useState(event);
  const defaultValues = getEventValues(initialEvent);
  const initialRequest = buildEventRequest({
    ...defaultValues,
    capacity: initialEvent.capacity,
  });

  return (
    <EventEditorForm
      title={t('events.menu.edit')}
      submitLabel={t('common.save')}
      notice={
        event.goingCount > 0 ? t('events.editor.changeNotice') : undefined
      }
      defaultValues={defaultValues}
      isSubmitting={updateEvent.isPending}
      onSubmit={(request, form) =>
        updateEvent.mutate(pickChangedFields(initialRequest, request), {
          onSuccess: () => navigation.goBack(),
          onError: error =>
            setFieldErrors(form, error, {capacity_too_low: 'capacity'}),
        })
      }
    />
  );
};

type LoaderProps = {eventId: string; isDuplicate?: boolean};

const EventLoader = ({eventId, isDuplicate}: LoaderProps) => {
  const {t} = useTranslation();
  const query = useEvent(eventId);
  const event = getVisibleData(query);

  if (!event || !isAdminRole(event.viewerRole)) {
    return <AdminEditorFallback title={t('events.title')} query={query} />;
  }
  return isDuplicate ? (
    <NewEventEditor
      clubId={event.clubId}
      defaultValues={getDuplicateValues(event)}
    />
  ) : (
    <ExistingEventEditor event={event} />
  );
};

type ClubLoaderProps = {clubId: string; startsAt?: string};

const ClubLoader = ({clubId, startsAt}: ClubLoaderProps) => {
  const {t} = useTranslation();
  const query = useClub(clubId);
  const club = getVisibleData(query);

  if (!club || !isClubAdmin(club)) {
    return (
      <AdminEditorFallback title={t('events.editor.newTitle')} query={query} />
    );
  }
  const kind = club.format === 'online' ? 'online' : 'meetup';
  const book = club.currentReading?.book ?? null;
  return (
    <NewEventEditor
      clubId={clubId}
      defaultValues={{...getNewEventValues(startsAt), kind, book}}
    />
  );
};

const EventEditorScreen = ({route}: ScreenProps<'EventEditor'>) => {
  const {clubId, eventId, sourceEventId, startsAt} = route.params;

  if (eventId) {
    return <EventLoader eventId={eventId} />;
  }
  if (sourceEventId) {
    return <EventLoader isDuplicate eventId={sourceEventId} />;
  }
  return <ClubLoader clubId={clubId} startsAt={startsAt} />;
};

export default EventEditorScreen;
