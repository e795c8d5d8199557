import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsSuspended} from '../../hooks/useIsSuspended';
import {getSuspensionMessage} from '../../services/api/getErrorMessage';
import Banner from '../ui/Banner';

const SuspensionBanner = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute();
  const {suspendedUntil} = useCurrentUser();
  const isSuspended = useIsSuspended();
  const action = {
    label: t('auth.suspension.details'),
    onPress: () => navigation.navigate('Sanctions'),
  };

  return (
    isSuspended && (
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
