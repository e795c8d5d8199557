import {useTranslation} from 'react-i18next';

import Icon from '../../components/ui/Icon';
import type {IconName} from '../../components/ui/icons';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {
  type ServerPage,
  useOpenServerPage,
} from '../../hooks/useOpenServerPage';

const PAGES: {page: ServerPage; icon: IconName}[] = [
  {page: 'rules', icon: 'heart-handshake'},
  {page: 'privacy', icon: 'lock'},
  {page: 'account-deletion', icon: 'file-text'},
  {page: 'contact', icon: 'mail'},
];

const AboutSection = () => {
  const {t} = useTranslation();
  const openServerPage = useOpenServerPage();

  return (
    <ListSection title={t('settings.about')}>
      {PAGES.map(({page, icon}) => (
        <ListRow
          key={page}
          role="link"
          icon={icon}
          title={t(`settings.pages.${page}`)}
          trailing={
            <Icon name="external-link" size={18} color="textSecondary" />
          }
          onPress={() => openServerPage(page)}
        />
      ))}
    </ListSection>
  );
};

export default AboutSection;
