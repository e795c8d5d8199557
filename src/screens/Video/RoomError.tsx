import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import ErrorState from '../../components/ui/ErrorState';
import type {IconName} from '../../components/ui/icons';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {TranslationKey} from '../../i18n/i18n';
import {ApiError} from '../../services/api/ApiError';
import type {ErrorCode} from '../../services/api/generated/types.gen';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import RoomStatusScreen from './RoomStatusScreen';

type Refusal = {icon: IconName; title: TranslationKey; canRetry?: boolean};

const REFUSALS: Partial<Record<string, Refusal>> = {
  call_ended: {icon: 'phone-off', title: 'video.refusals.ended'},
  call_full: {
    icon: 'users-round',
    title: 'video.refusals.full',
    canRetry: true,
  },
  call_joined_elsewhere: {
    icon: 'smartphone',
    title: 'video.refusals.elsewhere',
    canRetry: true,
  },
  removed_from_call: {icon: 'user-round-x', title: 'video.refusals.removed'},
  video_not_open: {
    icon: 'clock',
    title: 'video.refusals.notOpen',
    canRetry: true,
  },
  video_closed: {icon: 'video-off', title: 'video.refusals.closed'},
  video_rsvp_required: {icon: 'ticket', title: 'video.refusals.rsvpRequired'},
  account_suspended: {icon: 'ban', title: 'video.refusals.suspended'},
  members_only: {icon: 'lock', title: 'common.states.forbiddenTitle'},
  not_found: {icon: 'search-x', title: 'common.states.notFoundTitle'},
} satisfies Partial<Record<ErrorCode, Refusal>>;

type Props = {error: Error; onRetry: () => void};

const RoomError = ({error, onRetry}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const refusal = error instanceof ApiError ? REFUSALS[error.code] : undefined;
  const goBack = {label: t('common.states.goBack'), onPress: navigation.goBack};
  const retry = {label: t('common.retry'), onPress: onRetry};

  return (
    <RoomStatusScreen>
      {refusal ? (
        <EmptyState
          icon={refusal.icon}
          title={t(refusal.title)}
          message={getErrorMessage(error)}
          action={refusal.canRetry ? retry : goBack}
          secondaryAction={refusal.canRetry ? goBack : undefined}
        />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </RoomStatusScreen>
  );
};

export default RoomError;
