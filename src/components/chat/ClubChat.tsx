import type {Club} from '../../services/api/generated/types.gen';
import {getClubChannel} from '../../services/chat/channels';
import {isClubAdmin} from '../../utils/clubMembership';
import Chat from './Chat';

type Props = {club: Club};

const ClubChat = ({club}: Props) => (
  <Chat
    key={club.id}
    channelName={getClubChannel(club)}
    pollClubId={isClubAdmin(club) ? club.id : undefined}
  />
);

export default ClubChat;
