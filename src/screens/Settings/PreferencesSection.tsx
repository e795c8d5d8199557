import {useTranslation} from 'react-i18next';

import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {getLanguage} from '../../i18n/i18n';
import {LANGUAGE_NAMES, LANGUAGES} from '../../i18n/languages';
import {
  setLanguagePreference,
  setThemePreference,
  THEME_PREFERENCES,
  usePreferencesStore,
} from '../../stores/preferencesStore';
import OptionRow from './OptionRow';

const PreferencesSection = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const theme = usePreferencesStore(state => state.theme);

  return (
    <ListSection title={t('settings.preferences')}>
      <OptionRow
        icon="languages"
        title={t('settings.language')}
        values={LANGUAGES}
        value={getLanguage()}
        getLabel={language => LANGUAGE_NAMES[language]}
        onChange={setLanguagePreference}
      />
      <OptionRow
        icon="palette"
        title={t('settings.theme')}
        values={THEME_PREFERENCES}
        value={theme}
        getLabel={preference => t(`settings.themes.${preference}`)}
        onChange={setThemePreference}
      />
      <ListRow
        showChevron
        icon="bell"
        title={t('notifications.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </ListSection>
  );
};

export default PreferencesSection;
