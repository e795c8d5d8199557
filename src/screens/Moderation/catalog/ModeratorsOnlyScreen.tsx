import {useTranslation} from 'react-i18next';

import EmptyState from '../../../components/ui/EmptyState';
import Screen from '../../../components/ui/Screen';
import ScreenHeader from '../../../components/ui/ScreenHeader';

const ModeratorsOnlyScreen = () => {
  const {t} = useTranslation();

  return (
    <Screen scrollable header={<ScreenHeader title={t('catalog.title')} />}>
      <EmptyState
        icon="lock"
        title={t('common.states.noAccessTitle')}
        message={t('catalog.moderatorsOnly')}
      />
    </Screen>
  );
};

export default ModeratorsOnlyScreen;
