import {useTranslation} from 'react-i18next';

import ActionSheet from '../../../components/ui/ActionSheet';
import IconButton from '../../../components/ui/IconButton';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDisclosure} from '../../../hooks/useDisclosure';

const QueueMenu = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t('common.moreOptions')}
        onPress={menu.open}
      />
      <ActionSheet
        visible={menu.isOpen}
        onClose={menu.close}
        actions={[
          {
            icon: 'library-big',
            label: t('catalog.title'),
            onPress: () => navigation.navigate('CatalogEditor'),
          },
          {
            icon: 'triangle-alert',
            label: t('moderation.terms.title'),
            onPress: () => navigation.navigate('FlaggedTerms'),
          },
        ]}
      />
    </>
  );
};

export default QueueMenu;
