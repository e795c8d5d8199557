import {useTranslation} from 'react-i18next';

import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {useAppNavigation} from '../../hooks/useAppNavigation';

const ModerationSection = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListSection title={t('settings.moderation')}>
      <ListRow
        showChevron
        icon="flag"
        title={t('settings.moderationQueue')}
        onPress={() => navigation.navigate('ModerationQueue')}
      />
      <ListRow
        showChevron
        icon="book-copy"
        title={t('settings.catalogEditor')}
        onPress={() => navigation.navigate('CatalogEditor')}
      />
    </ListSection>
  );
};

export default ModerationSection;
