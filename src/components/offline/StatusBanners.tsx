import {MaxFontScaleContext} from '../../context/MaxFontScaleContext';
import {selectIsOnboarded, useSessionStore} from '../../stores/sessionStore';
import {BAR_MAX_FONT_SCALE} from '../../theme/typography';
import OfflineBanner from './OfflineBanner';
import SuspensionBanner from './SuspensionBanner';

const StatusBanners = () => {
  const isOnboarded = useSessionStore(selectIsOnboarded);

  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <OfflineBanner />
      {isOnboarded && <SuspensionBanner />}
    </MaxFontScaleContext>
  );
};

export default StatusBanners;
