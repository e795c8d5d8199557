import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import AppText from '../../components/ui/AppText';
import Touchable from '../../components/ui/Touchable';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {showErrorToast} from '../../services/toast';
import {buildMapUrl, formatVenue} from '../../utils/events';
import EventInfoRow from './EventInfoRow';
import EventVideoRoom from './EventVideoRoom';

type Props = {event: ClubEvent};

const EventVenue = ({event}: Props) => {
  const {t} = useTranslation();
  const {location} = event;

  if (event.roomUrl) {
    return <EventVideoRoom event={event} />;
  }
  if (!event.viewerRole) {
    return (
      <EventInfoRow icon="lock" title={formatVenue(t, event)}>
        {t('events.detail.membersOnly')}
      </EventInfoRow>
    );
  }
  // A moderator's removal erases the location.
  if (!location) {
    return <EventInfoRow icon="map-pin" title={formatVenue(t, event)} />;
  }

  const openMap = () =>
    Linking.openURL(buildMapUrl(location)).catch(() =>
      showErrorToast(t('events.detail.mapFailed')),
    );

  return (
    <Touchable onPress={openMap}>
      <EventInfoRow icon="map-pin" title={location}>
        <AppText variant="secondaryStrong" color="accent">
          {t('events.detail.openMap')}
        </AppText>
      </EventInfoRow>
    </Touchable>
  );
};

export default EventVenue;
