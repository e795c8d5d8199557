import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import EmptyState from '../../components/ui/EmptyState';
import FormScreen from '../../components/ui/form/FormScreen';
import FormTextField from '../../components/ui/form/FormTextField';
import {CODE_PATTERN, normalizeCode} from './invitationCode';

type Props = {initialCode: string; onSubmit: (code: string) => void};

const InvitationCodeForm = ({initialCode, onSubmit}: Props) => {
  const {t} = useTranslation();
  const code = z
    .string()
    .overwrite(normalizeCode)
    .regex(CODE_PATTERN, t('clubs.invitation.invalidCode'));
  const form = useForm({
    resolver: zodResolver(z.object({code})),
    defaultValues: {code: initialCode},
  });
  const handleSubmit = form.handleSubmit(values => onSubmit(values.code));

  return (
    <FormScreen
      title={t('clubs.invitation.title')}
      submitLabel={t('common.continue')}
      onSubmit={handleSubmit}>
      <EmptyState
        compact
        icon="ticket"
        title={t('clubs.invitation.codeTitle')}
        message={t('clubs.invitation.codeMessage')}
      />
      <FormTextField
        autoFocus
        control={form.control}
        name="code"
        label={t('clubs.invitation.code')}
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
    </FormScreen>
  );
};

export default InvitationCodeForm;
