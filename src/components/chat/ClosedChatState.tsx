import {useTranslation} from 'react-i18next';

import NotFoundState from '../ui/NotFoundState';

/** For a conversation that a block has closed, or the chat of a deleted club. */
const ClosedChatState = () => {
  const {t} = useTranslation();

  return (
    <NotFoundState
      icon="messages-square"
      title={t('chat.closed.title')}
      message={t('chat.closed.message')}
    />
  );
};

export default ClosedChatState;
