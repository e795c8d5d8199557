import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import Banner from '../ui/Banner';

/** Renders nothing once the user's address is verified. */
const UnverifiedEmailBanner = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {emailVerifiedAt} = useCurrentUser();

  return emailVerifiedAt ? null : (
    <Banner
      rounded
      icon="mail"
      message={t('account.emailVerification.banner')}
      action={{
        label: t('account.emailVerification.action'),
        onPress: () => navigation.navigate('EmailVerification'),
      }}
    />
  );
};

export default UnverifiedEmailBanner;
