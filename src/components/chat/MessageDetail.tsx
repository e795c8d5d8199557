import type {ReactNode} from 'react';

import type {Message} from '../../services/api/generated/types.gen';
import AuthorLink from '../posts/AuthorLink';
import Column from '../ui/Column';
import Row from '../ui/Row';
import MessageContent from './MessageContent';

type Props = {message: Message; action?: ReactNode};

/** A message outside its chat, under its sender's name. */
const MessageDetail = ({message, action}: Props) => (
  <Column gap="xs" paddingX="lg" paddingY="sm">
    <Row>
      <AuthorLink
        compact
        content={{author: message.sender, createdAt: message.createdAt}}
      />
      {action}
    </Row>
    <MessageContent message={message} />
  </Column>
);

export default MessageDetail;
