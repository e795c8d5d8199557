import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';

import {useDisclosure} from '../../hooks/useDisclosure';
import type {PendingMessage} from '../../services/chat/messageDraft';
import {useChatStore} from '../../stores/chatStore';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import BottomSheet from '../ui/BottomSheet';
import Column from '../ui/Column';
import FailedMessageCard from './FailedMessageCard';

const BannerWithSheet = ({messages}: {messages: PendingMessage[]}) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const title = t('chat.failedMessages.title', {count: messages.length});

  return (
    <>
      <Banner
        tone="error"
        icon="circle-alert"
        title={title}
        action={{label: t('common.show'), onPress: sheet.open}}
      />
      <BottomSheet title={title} visible={sheet.isOpen} onClose={sheet.close}>
        <Column gap="md">
          <AppText color="textSecondary">
            {t('chat.failedMessages.description')}
          </AppText>
          {messages.map(message => (
            <FailedMessageCard
              key={message.clientMessageId}
              message={message}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
};

type Props = {
  /** By default, every channel. */
  channel?: string;
};

/** Gives access to failed messages from outside their chat, which a block or a removal closes. */
const FailedMessagesBanner = ({channel}: Props) => {
  const messages = useChatStore(
    useShallow(state =>
      state.pendingMessages.filter(
        message => message.error && (!channel || message.channel === channel),
      ),
    ),
  );

  return messages.length > 0 && <BannerWithSheet messages={messages} />;
};

export default FailedMessagesBanner;
