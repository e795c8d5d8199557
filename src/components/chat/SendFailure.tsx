import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {ApiError} from '../../services/api/ApiError';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import type {PendingMessage} from '../../services/chat/messageDraft';
import {retryPendingMessage} from '../../stores/chatStore';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Row from '../ui/Row';

type Props = {message: PendingMessage};

const SendFailure = ({message}: Props) => {
  const {t} = useTranslation();
  const reason = message.error
    ? getErrorMessage(new ApiError(message.error))
    : undefined;
  useAnnouncement(reason);

  return (
    reason !== undefined && (
      <Row gap="sm">
        <AppText role="alert" variant="caption" color="error" align="right">
          {reason}
        </AppText>
        <Button
          variant="tonal"
          size="small"
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={() => retryPendingMessage(message)}
        />
      </Row>
    )
  );
};

export default SendFailure;
