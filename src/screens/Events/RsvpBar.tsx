import {useTranslation} from 'react-i18next';

import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLeaveWaitlist} from '../../hooks/useEvents';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import RsvpButtons from './RsvpButtons';

type Props = {event: ClubEvent};

const RsvpBar = ({event}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const leaveWaitlist = useLeaveWaitlist(event.id);

  if (!event.viewerRole) {
    return (
      <Button
        label={t('events.rsvp.joinClub')}
        onPress={() =>
          navigation.navigate('ClubDetail', {clubId: event.clubId}, {pop: true})
        }
      />
    );
  }
  if (event.waitlistPosition === null) {
    return <RsvpButtons event={event} />;
  }
  return (
    <>
      <Banner
        rounded
        icon="hourglass"
        title={t('events.rsvp.position', {position: event.waitlistPosition})}
      />
      <Button
        variant="secondary"
        label={t('events.rsvp.leaveWaitlist')}
        loading={leaveWaitlist.isPending}
        onPress={leaveWaitlist.mutate}
      />
    </>
  );
};

export default RsvpBar;
