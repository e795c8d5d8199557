import {useTranslation} from 'react-i18next';

import {useSpoilerLabel} from '../../hooks/useMessagePreview';
import {useMessageSpoiler} from '../../hooks/useMessageSpoiler';
import BookCard from '../books/BookCard';
import PollCard from '../polls/PollCard';
import RemovalNotice from '../posts/RemovalNotice';
import Column from '../ui/Column';
import IconLabel from '../ui/IconLabel';
import MessagePhoto from './MessagePhoto';
import type {DisplayMessage} from './messageRows';
import MessageText from './MessageText';
import RedactedSpoiler from './RedactedSpoiler';

type Props = {
  message: DisplayMessage;
  isOnFill?: boolean;
  onLongPress?: () => void;
};

/** What a message says, for each `kind` of message. */
const MessageContent = ({message, isOnFill, onLongPress}: Props) => {
  const {t} = useTranslation();
  const {isRedacted, page, opensAtPage, reveal} = useMessageSpoiler(message);
  const spoilerLabel = useSpoilerLabel(page);

  if (message.isDeleted) {
    return <IconLabel icon="ban" label={t('chat.message.deleted')} />;
  }
  if (message.state === 'removed') {
    return <RemovalNotice />;
  }
  if (isRedacted) {
    return (
      <RedactedSpoiler
        page={page}
        opensAtPage={opensAtPage}
        onReveal={reveal}
      />
    );
  }
  if (message.poll) {
    return (
      <PollCard
        key={message.poll.id}
        question={message.text}
        poll={message.poll}
      />
    );
  }

  return (
    <>
      {message.isSpoiler && (
        <IconLabel
          icon="eye-off"
          label={spoilerLabel}
          color={isOnFill ? 'onFill' : 'textSecondary'}
        />
      )}
      {message.kind !== 'text' && (
        <Column paddingY="xs">
          {message.kind === 'photo' && (
            <MessagePhoto message={message} onLongPress={onLongPress} />
          )}
          {message.book && <BookCard book={message.book} />}
        </Column>
      )}
      {message.text !== '' && (
        <MessageText text={message.text} isOnFill={isOnFill} />
      )}
    </>
  );
};

export default MessageContent;
