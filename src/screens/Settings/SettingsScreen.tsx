import {useTranslation} from 'react-i18next';

import UnverifiedEmailBanner from '../../components/account/UnverifiedEmailBanner';
import Button from '../../components/ui/Button';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useSignOut} from '../../hooks/useSignOut';
import AboutSection from './AboutSection';
import AccountSection from './AccountSection';
import ModerationSection from './ModerationSection';
import PreferencesSection from './PreferencesSection';

const SettingsScreen = () => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {requestSignOut, dialogProps} = useSignOut();

  return (
    <Screen scrollable header={<ScreenHeader title={t('settings.title')} />}>
      <UnverifiedEmailBanner />
      <AccountSection />
      {user.role === 'moderator' && <ModerationSection />}
      <PreferencesSection />
      <AboutSection />
      <Button
        variant="destructiveSecondary"
        icon="log-out"
        label={t('auth.signOut.action')}
        onPress={requestSignOut}
      />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
};

export default SettingsScreen;
