import {useTranslation} from 'react-i18next';

import {useDisclosure} from '../../hooks/useDisclosure';
import {useMessagePreview} from '../../hooks/useMessagePreview';
import {useMessageMutations} from '../../hooks/useMessages';
import type {Message} from '../../services/api/generated/types.gen';
import ActionSheet from '../ui/ActionSheet';
import Banner from '../ui/Banner';
import Touchable from '../ui/Touchable';
import MessageDetail from './MessageDetail';

type Props = {
  message: Message;
  canUnpin: boolean;
  onShowInChat: (message: Message) => void;
};

/** One line of the club's announcement, which opens in full in a sheet. */
const PinnedMessageBanner = ({message, canUnpin, onShowInChat}: Props) => {
  const {t} = useTranslation();
  const preview = useMessagePreview(message);
  const {pin} = useMessageMutations(message);
  const sheet = useDisclosure();

  return (
    <>
      <Touchable
        aria-label={`${t('chat.pin.title')}: ${preview}`}
        hitSlop={{bottom: 6}}
        onPress={sheet.open}>
        <Banner icon="pin" message={preview} numberOfLines={1} />
      </Touchable>
      <ActionSheet
        title={t('chat.pin.title')}
        visible={sheet.isOpen}
        onClose={sheet.close}
        actions={[
          {
            icon: 'message-circle',
            label: t('chat.pin.showInChat'),
            onPress: () => onShowInChat(message),
          },
          canUnpin && {
            icon: 'pin-off',
            label: t('chat.pin.unpin'),
            onPress: () => pin.mutate(false),
          },
        ]}>
        <MessageDetail message={message} />
      </ActionSheet>
    </>
  );
};

export default PinnedMessageBanner;
