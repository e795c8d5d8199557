import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import ForbiddenState from '../ui/ForbiddenState';

const AdminsOnlyState = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ForbiddenState
      title={t('common.states.noAccessTitle')}
      message={t('clubs.manager.adminsOnly')}
      secondaryAction={{
        label: t('common.states.goBack'),
        onPress: navigation.goBack,
      }}
    />
  );
};

export default AdminsOnlyState;
