import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useSendEmailVerificationCode} from '../../hooks/useAccount';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routes';
import EmailCodeForm from './EmailCodeForm';

const EmailVerificationScreen = ({
  navigation,
}: ScreenProps<'EmailVerification'>) => {
  const {t} = useTranslation();
  const {email, emailVerifiedAt} = useCurrentUser();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const {mutate: sendCode, isPending} = useSendEmailVerificationCode(() =>
    setIsCodeSent(true),
  );
  const handleChangeEmail = () => navigation.replace('EmailChange');

  if (isCodeSent) {
    return (
      <EmailCodeForm
        purpose="emailVerification"
        email={email}
        isResending={isPending}
        onResend={callbacks => sendCode(undefined, callbacks)}
        onChangeEmail={handleChangeEmail}
      />
    );
  }

  return (
    <Screen
      scrollable
      header={<ScreenHeader title={t('account.emailVerification.title')} />}>
      {emailVerifiedAt ? (
        <EmptyState
          icon="mail-check"
          tone="success"
          title={t('account.emailVerification.verified')}
          message={email}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      ) : (
        <EmptyState
          icon="mail"
          title={t('account.emailVerification.heading')}
          message={t('account.emailVerification.description', {email})}
          action={{
            label: t('account.code.send'),
            loading: isPending,
            onPress: () => sendCode(),
          }}
          secondaryAction={{
            label: t('account.emailChange.title'),
            onPress: handleChangeEmail,
          }}
        />
      )}
    </Screen>
  );
};

export default EmailVerificationScreen;
