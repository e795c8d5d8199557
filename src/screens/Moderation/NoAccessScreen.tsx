import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useAppNavigation} from '../../hooks/useAppNavigation';

type Props = {title: string};

const NoAccessScreen = ({title}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen scrollable header={<ScreenHeader title={title} />}>
      <EmptyState
        icon="lock"
        title={t('common.states.noAccessTitle')}
        message={t('moderation.moderatorsOnly')}
        action={{label: t('common.states.goBack'), onPress: navigation.goBack}}
      />
    </Screen>
  );
};

export default NoAccessScreen;
