import {useChannelStatus} from '../../hooks/useUnreadCounts';
import type {Club} from '../../services/api/generated/types.gen';
import {getClubChannel} from '../../services/chat/channels';
import UnreadBadge from './UnreadBadge';

type Props = {club: Club};

const ClubUnreadBadge = ({club}: Props) => {
  const status = useChannelStatus(getClubChannel(club));
  return status?.unreadCount ? <UnreadBadge status={status} /> : null;
};

export default ClubUnreadBadge;
