import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useClubCall} from '../../hooks/useVideo';
import Banner from '../ui/Banner';

type Props = {clubId: string};

/** Shown to members while the club has an ad-hoc call. */
const ClubCallBanner = ({clubId}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: call} = useClubCall(clubId);

  if (!call?.isActive) {
    return null;
  }

  const count = call.participantCount;
  return (
    <Banner
      tone="success"
      icon="video"
      title={t('video.clubCall.live')}
      message={count > 0 ? t('video.clubCall.people', {count}) : undefined}
      action={{
        label: t('video.clubCall.join'),
        onPress: () => navigation.navigate('VideoRoom', {clubId}),
      }}
    />
  );
};

export default ClubCallBanner;
