import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {openReportSheet} from '../../stores/safetyStore';

type Props = {userId: string | null};

/** A block also hides a profile, and its user can still be reported. */
const ProfileNotFound = ({userId}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const reportAction = userId
    ? {
        label: t('common.report'),
        onPress: () => openReportSheet({targetType: 'user', targetId: userId}),
      }
    : undefined;

  return (
    <EmptyState
      icon="user-round-x"
      title={t('users.profile.notFoundTitle')}
      message={t('users.profile.notFoundMessage')}
      action={{label: t('common.states.goBack'), onPress: navigation.goBack}}
      secondaryAction={reportAction}
    />
  );
};

export default ProfileNotFound;
