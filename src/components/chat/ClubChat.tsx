import type {Club} from '../../services/api/generated/types.gen';
import {getClubChannel} from '../../services/chat/channels';
import Chat from './Chat';

type Props = {club: Club};

const ClubChat = ({club}: Props) => (
  <Chat key={club.id} channelName={getClubChannel(club)} />
);

export default ClubChat;
