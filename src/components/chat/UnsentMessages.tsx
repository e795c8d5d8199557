import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';
import {useCopyText} from '../../hooks/useCopyText';
import {
  removePendingMessage,
  updateMessageDraft,
  useChatStore,
  useMessageDraft,
} from '../../stores/chatStore';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Row from '../ui/Row';
import ScreenFooter from '../ui/ScreenFooter';
import ComposerNotice from './ComposerNotice';

type Props = {channel: string};

/** The draft and the refused messages of a chat that the user can no longer open. */
const UnsentMessages = ({channel}: Props) => {
  const {t} = useTranslation();
  const {photos} = useServices();
  const copyText = useCopyText();
  const draft = useMessageDraft(channel);
  const messages = useChatStore(state => state.pendingMessages).filter(
    message => message.channel === channel,
  );
  const text = [...messages, draft]
    .map(message => message.text)
    .join('\n')
    .trim();

  const handleDelete = async () => {
    updateMessageDraft(channel, {text: ''});
    for (const {clientMessageId} of messages) {
      await removePendingMessage(clientMessageId, photos);
    }
  };

  if (text === '' && messages.length === 0) {
    return null;
  }

  return (
    <ScreenFooter>
      <ComposerNotice message={t('safety.unsentMessages')}>
        <AppText align="center" numberOfLines={3}>
          {text}
        </AppText>
        <Row gap="sm">
          <Button
            flex
            variant="destructiveSecondary"
            label={t('common.delete')}
            onPress={handleDelete}
          />
          <Button
            flex
            variant="tonal"
            label={t('common.copy')}
            onPress={() => copyText(text)}
          />
        </Row>
      </ComposerNotice>
    </ScreenFooter>
  );
};

export default UnsentMessages;
