import {selectIsOnboarded, useSessionStore} from '../../stores/sessionStore';
import OfflineBanner from './OfflineBanner';
import SuspensionBanner from './SuspensionBanner';

const StatusBanners = () => {
  const isOnboarded = useSessionStore(selectIsOnboarded);

  return (
    <>
      <OfflineBanner />
      {isOnboarded && <SuspensionBanner />}
    </>
  );
};

export default StatusBanners;
