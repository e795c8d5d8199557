import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import FailedMessagesBanner from '../../components/chat/FailedMessagesBanner';
import Column from '../../components/ui/Column';
import DebouncedSearchField from '../../components/ui/DebouncedSearchField';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import TabHeader from '../../components/ui/TabHeader';
import {useConversations} from '../../hooks/useConversations';
import type {ScreenProps} from '../../navigation/routes';
import ConversationList from './ConversationList';
import RequestsRow from './RequestsRow';

const MessagesScreen = ({navigation}: ScreenProps<'Messages'>) => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useConversations(searchText);
  const emptyReason = searchText ? 'noMatch' : 'empty';
  const composeAction = {
    label: t('chat.conversations.new'),
    onPress: () => navigation.navigate('NewConversation'),
  };

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.messages')}>
          <IconButton variant="primary" icon="square-pen" {...composeAction} />
        </TabHeader>
      }>
      <FailedMessagesBanner />
      <Column paddingX="lg" paddingY="xs">
        <DebouncedSearchField
          placeholder={t('chat.conversations.search')}
          onSearch={setSearchText}
        />
      </Column>
      <ConversationList
        query={query}
        header={searchText === '' && <RequestsRow />}
        empty={
          <EmptyState
            icon={searchText ? 'search-x' : 'messages-square'}
            title={t(`chat.conversations.${emptyReason}Title`)}
            message={t(`chat.conversations.${emptyReason}Message`)}
            action={composeAction}
          />
        }
      />
    </Screen>
  );
};

export default MessagesScreen;
