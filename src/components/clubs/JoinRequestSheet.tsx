import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useJoinClub} from '../../hooks/useClubMembers';
import {useConfirmText} from '../../hooks/useFlaggedTerms';
import {limits} from '../../services/api/generated/limits.gen';
import type {Club} from '../../services/api/generated/types.gen';
import {createTextSchema} from '../../utils/fieldSchemas';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Column from '../ui/Column';
import FormTextField from '../ui/form/FormTextField';

const NOTE_LIMITS = limits.JoinClubRequest.note;

type Props = {club: Club; visible: boolean; onClose: () => void};

/** The form outlives the sheet, so dismissing it keeps the note. */
const JoinRequestSheet = ({club, ...sheetProps}: Props) => {
  const {t} = useTranslation();
  const joinClub = useJoinClub(club.id);
  const confirmText = useConfirmText();
  const form = useForm({
    resolver: zodResolver(z.object({note: createTextSchema(t, NOTE_LIMITS)})),
    defaultValues: {note: ''},
  });

  const handleSubmit = form.handleSubmit(values =>
    confirmText(values.note, () =>
      joinClub.mutate(values, {onSuccess: sheetProps.onClose}),
    ),
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={club.name}
      footer={
        <Button
          label={t('clubs.membership.sendRequest')}
          loading={joinClub.isPending}
          onPress={handleSubmit}
        />
      }>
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
      </Column>
    </BottomSheet>
  );
};

export default JoinRequestSheet;
