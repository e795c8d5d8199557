import {useTranslation} from 'react-i18next';

import Banner from '../../components/ui/Banner';
import {useSessionStore} from '../../stores/sessionStore';

const SessionEndBanner = () => {
  const {t} = useTranslation();
  const endReason = useSessionStore(state => state.endReason);

  if (endReason === 'deletion') {
    return (
      <Banner icon="circle-check" message={t('account.deletion.success')} />
    );
  }
  return (
    endReason === 'expiry' && <Banner message={t('auth.sessionExpired')} />
  );
};

export default SessionEndBanner;
