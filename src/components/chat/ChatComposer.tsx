import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {useConfirmText} from '../../hooks/useFlaggedTerms';
import {useTypingSignal} from '../../hooks/useTyping';
import type {Club} from '../../services/api/generated/types.gen';
import {
  canSendDraft,
  MAX_MESSAGE_LENGTH,
} from '../../services/chat/messageDraft';
import {
  enqueueMessageDraft,
  updateMessageDraft,
  useMessageDraft,
} from '../../stores/chatStore';
import InputBar from '../posts/InputBar';
import AttachmentButton from './AttachmentButton';
import DraftAttachments from './DraftAttachments';

type Props = {channel: string; club?: Club; inputRef: Ref<TextInput>};

const ChatComposer = ({channel, club, inputRef}: Props) => {
  const {t} = useTranslation();
  const draft = useMessageDraft(channel);
  const confirmText = useConfirmText();
  const signalTyping = useTypingSignal(channel);

  const handleChangeText = (text: string) => {
    updateMessageDraft(channel, {text});
    signalTyping(text !== '');
  };

  const handleSend = () => {
    enqueueMessageDraft(channel);
    signalTyping(false);
  };

  return (
    <>
      <DraftAttachments channel={channel} />
      <InputBar
        ref={inputRef}
        label={t('chat.composer.label')}
        placeholder={t('chat.composer.placeholder')}
        characterLimit={MAX_MESSAGE_LENGTH}
        clubId={club?.id}
        text={draft.text}
        onChangeText={handleChangeText}
        leading={<AttachmentButton channel={channel} club={club} />}
        submitButton={{
          icon: 'send-horizontal',
          label: t('common.send'),
          disabled: !canSendDraft(draft),
          onPress: () => confirmText(draft.text, handleSend),
        }}
      />
    </>
  );
};

export default ChatComposer;
