import {useTranslation} from 'react-i18next';

import {isClubChannel} from '../../services/chat/channels';
import EmptyState from '../ui/EmptyState';
import ScrollContent from '../ui/ScrollContent';
import TypingIndicator from './TypingIndicator';

type Props = {channel: string};

const EmptyChat = ({channel}: Props) => {
  const {t} = useTranslation();
  const owner = isClubChannel(channel) ? 'club' : 'conversation';

  return (
    <ScrollContent padded={false}>
      <EmptyState
        icon="messages-square"
        title={t('chat.empty.title')}
        message={t(`chat.empty.${owner}`)}
      />
      <TypingIndicator channel={channel} />
    </ScrollContent>
  );
};

export default EmptyChat;
