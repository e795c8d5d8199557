import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import UnverifiedEmailBanner from '../../components/account/UnverifiedEmailBanner';
import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import IconLabel from '../../components/ui/IconLabel';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Spinner from '../../components/ui/Spinner';
import Avatar from '../../components/users/Avatar';
import {useExportAccount} from '../../hooks/useAccount';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routes';
import OtherSessionsRow from './OtherSessionsRow';

const AccountScreen = ({navigation}: ScreenProps<'Account'>) => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const accountExport = useExportAccount();

  return (
    <Screen scrollable header={<ScreenHeader title={t('account.title')} />}>
      <Column gap="sm" align="center">
        <Avatar user={user} size={72} />
        <AppText variant="title" align="center">
          {user.displayName}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.email}>
          {user.email}
        </AppText>
        {user.emailVerifiedAt ? (
          <IconLabel
            icon="badge-check"
            color="success"
            label={t('account.emailVerification.verified')}
          />
        ) : null}
      </Column>
      <UnverifiedEmailBanner />
      <ListSection title={t('account.signInSection')}>
        <ListRow
          showChevron
          icon="mail"
          title={t('account.emailChange.title')}
          onPress={() => navigation.navigate('EmailChange')}
        />
        <ListRow
          showChevron
          icon="key-round"
          title={t('account.passwordChange.title')}
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <OtherSessionsRow />
      </ListSection>
      <ListSection title={t('account.dataSection')}>
        <ListRow
          icon="download"
          title={t('account.export.title')}
          description={t('account.export.description')}
          trailing={accountExport.isPending && <Spinner />}
          disabled={accountExport.isPending}
          onPress={() => accountExport.mutate()}
        />
        <ListRow
          destructive
          showChevron
          icon="trash"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ListSection>
    </Screen>
  );
};

const styles = StyleSheet.create({
  email: {alignSelf: 'stretch'},
});

export default AccountScreen;
