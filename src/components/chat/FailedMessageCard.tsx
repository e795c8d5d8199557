import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';
import {useCopyText} from '../../hooks/useCopyText';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {PendingMessage} from '../../services/chat/messageDraft';
import {removePendingMessage} from '../../stores/chatStore';
import {formatDate} from '../../utils/dates';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import MessageContent from './MessageContent';
import {toDisplayMessage} from './messageRows';

type Props = {message: PendingMessage};

const FailedMessageCard = ({message}: Props) => {
  const {t} = useTranslation();
  const {photos} = useServices();
  const copyText = useCopyText();
  const viewer = useCurrentUser();

  return (
    <Card variant="inner" gap="xs">
      <MessageContent
        message={toDisplayMessage(message, {...viewer, isDeleted: false})}
      />
      <Row>
        <AppText flex variant="caption" color="textSecondary">
          {formatDate(message.createdAt, 'dateTime')}
        </AppText>
        {message.text !== '' && (
          <IconButton
            icon="copy"
            iconSize={20}
            color="accent"
            label={t('common.copy')}
            onPress={() => copyText(message.text)}
          />
        )}
        <IconButton
          icon="trash"
          iconSize={20}
          color="error"
          label={t('common.delete')}
          onPress={() => removePendingMessage(message.clientMessageId, photos)}
        />
      </Row>
    </Card>
  );
};

export default FailedMessageCard;
