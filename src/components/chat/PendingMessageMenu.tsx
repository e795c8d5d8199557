import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';
import {useCopyText} from '../../hooks/useCopyText';
import type {PendingMessage} from '../../services/chat/messageDraft';
import {removePendingMessage} from '../../stores/chatStore';
import ActionSheet from '../ui/ActionSheet';

type Props = {message: PendingMessage; visible: boolean; onClose: () => void};

const PendingMessageMenu = ({message, ...sheetProps}: Props) => {
  const {t} = useTranslation();
  const {photos} = useServices();
  const copyText = useCopyText();

  return (
    <ActionSheet
      {...sheetProps}
      title={t(message.error ? 'chat.message.failed' : 'chat.message.sending')}
      actions={[
        message.text !== '' && {
          icon: 'copy',
          label: t('common.copy'),
          onPress: () => copyText(message.text),
        },
        {
          icon: 'trash',
          label: t('common.delete'),
          destructive: true,
          onPress: () => removePendingMessage(message.clientMessageId, photos),
        },
      ]}
    />
  );
};

export default PendingMessageMenu;
