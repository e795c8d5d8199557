import {useTranslation} from 'react-i18next';

import Banner from '../../components/ui/Banner';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useMessageRequests} from '../../hooks/useConversations';
import type {ScreenProps} from '../../navigation/routes';
import ConversationList from './ConversationList';

const MessageRequestsScreen = ({
  navigation,
}: ScreenProps<'MessageRequests'>) => {
  const {t} = useTranslation();
  const query = useMessageRequests();
  const hasRequests = Boolean(query.data?.pages[0]?.items.length);

  return (
    <Screen header={<ScreenHeader title={t('chat.requests.title')} />}>
      <ConversationList
        query={query}
        header={
          hasRequests && <Banner message={t('chat.requests.description')} />
        }
        empty={
          <EmptyState
            icon="inbox"
            title={t('chat.requests.emptyTitle')}
            message={t('chat.requests.description')}
            action={{
              label: t('common.states.goBack'),
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </Screen>
  );
};

export default MessageRequestsScreen;
