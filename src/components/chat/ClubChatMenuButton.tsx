import {useTranslation} from 'react-i18next';

import {useChannel} from '../../hooks/useChannel';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Club} from '../../services/api/generated/types.gen';
import {getClubChannel} from '../../services/chat/channels';
import ActionSheet from '../ui/ActionSheet';
import BottomSheet from '../ui/BottomSheet';
import IconButton from '../ui/IconButton';
import BlockedMessageList from './BlockedMessageList';
import {useMuteAction} from './useMuteAction';

type Props = {club: Club};

const ClubChatMenuButton = ({club}: Props) => {
  const {t} = useTranslation();
  const {data: channel} = useChannel(getClubChannel(club));
  const isMuted = channel?.isMuted ?? false;
  const muteAction = useMuteAction(club.chatChannelId, isMuted);
  const menu = useDisclosure();
  const blockedMessagesSheet = useDisclosure();

  return (
    <>
      <IconButton
        icon={isMuted ? 'bell-off' : 'ellipsis'}
        label={t('chat.menu.label')}
        disabled={!channel}
        onPress={menu.open}
      />
      <ActionSheet
        title={club.name}
        visible={menu.isOpen}
        onClose={menu.close}
        actions={[
          muteAction,
          channel?.canModerate && {
            icon: 'shield',
            label: t('chat.blockedMessages.title'),
            description: t('chat.blockedMessages.hint'),
            onPress: blockedMessagesSheet.open,
          },
        ]}
      />
      <BottomSheet
        fullHeight
        padded={false}
        title={t('chat.blockedMessages.title')}
        visible={blockedMessagesSheet.isOpen}
        onClose={blockedMessagesSheet.close}>
        <BlockedMessageList channelId={club.chatChannelId} />
      </BottomSheet>
    </>
  );
};

export default ClubChatMenuButton;
