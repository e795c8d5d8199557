import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showSuccessToast} from '../../services/toast';
import Button from '../ui/Button';

const COOLDOWN_SECONDS = 30;

export type ResendCodeProps = {
  isResending: boolean;
  onResend: (callbacks: {onSuccess: () => void}) => void;
};

/** A new code invalidates the previous one, so the button first lets that mail arrive. */
const ResendCodeButton = ({isResending, onResend}: ResendCodeProps) => {
  const {t} = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (isCoolingDown) {
      const interval = setInterval(
        () => setRemainingSeconds(seconds => seconds - 1),
        1000,
      );
      return () => clearInterval(interval);
    }
  }, [isCoolingDown]);

  const handleSuccess = () => {
    setRemainingSeconds(COOLDOWN_SECONDS);
    showSuccessToast(t('account.code.resent'));
  };

  return (
    <Button
      variant="text"
      label={
        isCoolingDown
          ? t('account.code.resendIn', {seconds: remainingSeconds})
          : t('account.code.resend')
      }
      disabled={isCoolingDown}
      loading={isResending}
      onPress={() => onResend({onSuccess: handleSuccess})}
    />
  );
};

export default ResendCodeButton;
