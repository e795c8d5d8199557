import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';
import EmptyState, {type EmptyStateProps} from './EmptyState';

const PERMISSION_ICONS = {
  camera: 'camera-off',
  photos: 'image-off',
  microphone: 'mic-off',
} as const;

type Props = Partial<EmptyStateProps> & {
  permission: keyof typeof PERMISSION_ICONS;
  /** Why the feature needs the permission. */
  message: string;
};

const PermissionDeniedState = ({permission, ...stateProps}: Props) => {
  const {t} = useTranslation();
  const {permissions} = useServices();

  return (
    <EmptyState
      icon={PERMISSION_ICONS[permission]}
      tone="warning"
      title={t(`common.permissions.${permission}Title`)}
      action={{
        label: t('common.openSettings'),
        onPress: () => permissions.openSettings(),
      }}
      {...stateProps}
    />
  );
};

export default PermissionDeniedState;
