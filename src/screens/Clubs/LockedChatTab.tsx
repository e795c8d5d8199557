import {useTranslation} from 'react-i18next';

import FailedMessagesBanner from '../../components/chat/FailedMessagesBanner';
import ForbiddenState from '../../components/ui/ForbiddenState';
import ScrollContent from '../../components/ui/ScrollContent';
import {getClubChannel} from '../../services/chat/channels';
import type {ClubTabProps} from './clubTabs';

const LockedChatTab = ({club, header, onScroll, onRefresh}: ClubTabProps) => {
  const {t} = useTranslation();

  return (
    <ScrollContent padded={false} onScroll={onScroll} onRefresh={onRefresh}>
      {header}
      <FailedMessagesBanner channel={getClubChannel(club)} />
      <ForbiddenState
        title={t('clubs.detail.chatLockedTitle')}
        message={t('clubs.detail.chatLockedMessage')}
      />
    </ScrollContent>
  );
};

export default LockedChatTab;
