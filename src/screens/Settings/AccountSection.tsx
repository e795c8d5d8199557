import {useTranslation} from 'react-i18next';

import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import Avatar from '../../components/users/Avatar';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentUser} from '../../hooks/useCurrentUser';

const AccountSection = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();

  return (
    <ListSection>
      <ListRow
        showChevron
        leading={<Avatar user={user} />}
        title={t('account.title')}
        titleVariant="name"
        description={t('settings.accountDescription')}
        onPress={() => navigation.navigate('Account')}
      />
      <ListRow
        showChevron
        icon="library-big"
        title={t('settings.shelfImport')}
        onPress={() => navigation.navigate('ShelfImport')}
      />
      <ListRow
        showChevron
        icon="ban"
        title={t('safety.blockedUsers.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ListRow
        showChevron
        icon="shield-check"
        title={t('safety.sanctions.title')}
        onPress={() => navigation.navigate('Sanctions')}
      />
    </ListSection>
  );
};

export default AccountSection;
