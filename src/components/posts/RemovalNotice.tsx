import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import Banner from '../ui/Banner';

/** What the author sees in place of content that a moderator removed. */
const RemovalNotice = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Banner
      rounded
      tone="error"
      icon="shield-alert"
      message={t('posts.removal.notice')}
      action={{
        label: t('posts.removal.details'),
        onPress: () => navigation.navigate('Sanctions'),
      }}
    />
  );
};

export default RemovalNotice;
