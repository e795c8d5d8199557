import {useTranslation} from 'react-i18next';

import {useCountdown} from '../../hooks/useCountdown';
import {showSuccessToast} from '../../services/toast';
import Button from '../ui/Button';
import Column from '../ui/Column';

// A new code invalidates the previous one, whose mail may still be in transit.
const RESEND_COOLDOWN_SECONDS = 30;

export type CodeActionsProps = {
  isResending: boolean;
  onResend: (callbacks: {onSuccess: () => void}) => void;
  onChangeEmail: () => void;
};

/** The options of a user whose mailed code has not arrived. */
const CodeActions = ({
  isResending,
  onResend,
  onChangeEmail,
}: CodeActionsProps) => {
  const {t} = useTranslation();
  const {remainingSeconds, restartCountdown} = useCountdown(
    RESEND_COOLDOWN_SECONDS,
  );
  const isCoolingDown = remainingSeconds > 0;

  const handleResent = () => {
    restartCountdown();
    showSuccessToast(t('account.code.resent'));
  };

  return (
    <Column>
      <Button
        variant="text"
        label={
          isCoolingDown
            ? t('account.code.resendIn', {seconds: remainingSeconds})
            : t('account.code.resend')
        }
        disabled={isCoolingDown}
        loading={isResending}
        onPress={() => onResend({onSuccess: handleResent})}
      />
      <Button
        variant="text"
        label={t('account.code.changeEmail')}
        onPress={onChangeEmail}
      />
    </Column>
  );
};

export default CodeActions;
