import {useTranslation} from 'react-i18next';

import {useDisclosure} from '../../hooks/useDisclosure';
import {useBlockedMessages} from '../../hooks/useMessages';
import type {Message} from '../../services/api/generated/types.gen';
import Divider from '../ui/Divider';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import PaginatedList from '../ui/PaginatedList';
import DeleteMessageDialog from './DeleteMessageDialog';
import MessageDetail from './MessageDetail';

const DeleteButton = ({message}: {message: Message}) => {
  const {t} = useTranslation();
  const dialog = useDisclosure();

  return (
    <>
      <IconButton
        icon="trash"
        color="error"
        label={t('common.delete')}
        onPress={dialog.open}
      />
      <DeleteMessageDialog
        message={message}
        visible={dialog.isOpen}
        onClose={dialog.close}
      />
    </>
  );
};

type Props = {channelId: string};

/** The messages that blocks hide from a club admin, shown on request for moderation. */
const BlockedMessageList = ({channelId}: Props) => {
  const {t} = useTranslation();
  const query = useBlockedMessages(channelId);

  return (
    <PaginatedList
      query={query}
      renderItem={({item}) => (
        <MessageDetail
          message={item}
          action={<DeleteButton key={item.id} message={item} />}
        />
      )}
      ItemSeparatorComponent={Divider}
      empty={
        <EmptyState
          icon="shield-check"
          title={t('chat.blockedMessages.emptyTitle')}
          message={t('chat.blockedMessages.emptyMessage')}
        />
      }
    />
  );
};

export default BlockedMessageList;
