import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import IconLabel from '../../components/ui/IconLabel';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Touchable from '../../components/ui/Touchable';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import type {ScreenProps} from '../../navigation/routes';
import {setLanguagePreference} from '../../stores/preferencesStore';
import {layout, spacing} from '../../theme/metrics';
import SessionEndBanner from './SessionEndBanner';
import WelcomeCovers from './WelcomeCovers';

const LanguageSwitch = () => {
  const {i18n} = useTranslation();
  const otherLanguage = i18n.language === 'en' ? 'tr' : 'en';

  return (
    <Touchable
      onPress={() => setLanguagePreference(otherLanguage)}
      style={styles.languageSwitch}>
      <IconLabel icon="globe" label={LANGUAGE_NAMES[otherLanguage]} />
    </Touchable>
  );
};

const WelcomeScreen = ({navigation}: ScreenProps<'Welcome'>) => {
  const {t} = useTranslation();

  return (
    <Screen header={<SessionEndBanner />}>
      <ScrollContent
        padded={false}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <WelcomeCovers />
        <Column paddingX="xl" gap="xxl">
          <Column gap="sm">
            <AppText role="heading" variant="display" align="center">
              {t('common.appName')}
            </AppText>
            <AppText variant="tagline" align="center">
              {t('auth.welcome.tagline')}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t('auth.welcome.description')}
            </AppText>
          </Column>
          <Column gap="md">
            <Button
              size="large"
              label={t('auth.createAccount')}
              onPress={() => navigation.navigate('SignUp')}
            />
            <Button
              size="large"
              variant="secondary"
              label={t('auth.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
            <LanguageSwitch />
          </Column>
        </Column>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.sm},
  languageSwitch: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});

export default WelcomeScreen;
