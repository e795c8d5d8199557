import {useTranslation} from 'react-i18next';

import {radius} from '../../theme/metrics';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import QueryFallback, {type QueryState} from '../ui/QueryFallback';
import ScrollContent from '../ui/ScrollContent';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';
import ClosedChatState from './ClosedChatState';
import {useIsChatUnavailable} from './useIsChatUnavailable';

const ChatSkeleton = () => (
  <Column flex justify="flex-end">
    <SkeletonGroup count={2} gap="sm" padding="md">
      <Skeleton width="68%" height={68} borderRadius={radius.card} />
      <Skeleton width="44%" height={40} borderRadius={radius.card} />
      <Column align="flex-end">
        <Skeleton width="60%" height={56} borderRadius={radius.card} />
      </Column>
    </SkeletonGroup>
  </Column>
);

type Props = {query: QueryState<unknown>};

/** The state of a chat whose messages have not loaded. */
const ChatFallback = ({query}: Props) => {
  const {t} = useTranslation();
  const isUnavailable = useIsChatUnavailable();

  return (
    <ScrollContent padded={false}>
      {isUnavailable ? (
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title={t('chat.unavailable.title')}
          message={t('chat.unavailable.message')}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<ChatSkeleton />}
          notFound={<ClosedChatState />}
        />
      )}
    </ScrollContent>
  );
};

export default ChatFallback;
