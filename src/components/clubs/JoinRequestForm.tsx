import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useJoinClub} from '../../hooks/useClubMembers';
import {limits} from '../../services/api/generated/limits.gen';
import {createTextSchema} from '../../utils/fieldSchemas';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import FormTextField from '../ui/form/FormTextField';

const NOTE_LIMITS = limits.JoinClubRequest.note;

type Props = {clubId: string; onSent: () => void};

const JoinRequestForm = ({clubId, onSent}: Props) => {
  const {t} = useTranslation();
  const joinClub = useJoinClub(clubId);
  const form = useForm({
    resolver: zodResolver(z.object({note: createTextSchema(t, NOTE_LIMITS)})),
    defaultValues: {note: ''},
  });

  return (
    <Column gap="lg">
      <AppText color="textSecondary">
        {t('clubs.membership.requestMessage')}
      </AppText>
      <FormTextField
        multiline
        optional
        control={form.control}
        name="note"
        label={t('clubs.membership.note')}
        placeholder={t('clubs.membership.notePlaceholder')}
        characterLimit={NOTE_LIMITS.maxLength}
      />
      <Button
        label={t('clubs.membership.sendRequest')}
        loading={joinClub.isPending}
        onPress={form.handleSubmit(values =>
          joinClub.mutate(values, {onSuccess: onSent}),
        )}
      />
    </Column>
  );
};

export default JoinRequestForm;
