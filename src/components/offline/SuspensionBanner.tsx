import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {getSuspensionMessage} from '../../services/api/getErrorMessage';
import Banner from '../ui/Banner';

const SuspensionBanner = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute();
  const {status, suspendedUntil} = useCurrentUser();
  // The cached account can be older than the end of its suspension.
  const hasEnded =
    suspendedUntil !== null && new Date(suspendedUntil) <= new Date();
  const action = {
    label: t('auth.suspension.details'),
    onPress: () => navigation.navigate('Sanctions'),
  };

  return (
    status === 'suspended' &&
    !hasEnded && (
      <Banner
        tone="error"
        icon="ban"
        message={getSuspensionMessage(suspendedUntil)}
        action={route.name === 'Sanctions' ? undefined : action}
      />
    )
  );
};

export default SuspensionBanner;
