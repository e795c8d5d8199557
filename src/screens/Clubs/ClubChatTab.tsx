import {useTranslation} from 'react-i18next';

import Chat from '../../components/chat/Chat';
import ChatHeader, {
  CHAT_HEADER_IMAGE_SIZE,
} from '../../components/chat/ChatHeader';
import ClubChatMenuButton from '../../components/chat/ClubChatMenuButton';
import ClubBanner from '../../components/clubs/ClubBanner';
import Screen from '../../components/ui/Screen';
import ClubCallBanner from '../../components/video/ClubCallBanner';
import ClubCallButton from '../../components/video/ClubCallButton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Club} from '../../services/api/generated/types.gen';
import {getClubChannel} from '../../services/chat/channels';

const ClubBar = ({club}: {club: Club}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ChatHeader
      image={<ClubBanner square club={club} height={CHAT_HEADER_IMAGE_SIZE} />}
      title={club.name}
      subtitle={t('clubs.memberCount', {count: club.memberCount})}
      link={{
        accessibilityHint: t('clubs.detail.openClub'),
        onPress: () =>
          navigation.navigate('ClubDetail', {clubId: club.id}, {pop: true}),
      }}>
      <ClubCallButton club={club} />
      <ClubChatMenuButton club={club} />
    </ChatHeader>
  );
};

type Props = {club: Club; messageSequence?: string};

const ClubChatTab = ({club, messageSequence}: Props) => (
  <Screen hasOwnFooter header={<ClubBar club={club} />}>
    <ClubCallBanner clubId={club.id} />
    <Chat
      key={club.id}
      channelName={getClubChannel(club)}
      club={club}
      linkedSequence={Number(messageSequence) || undefined}
    />
  </Screen>
);

export default ClubChatTab;
