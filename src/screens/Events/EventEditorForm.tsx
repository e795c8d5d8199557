import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import Banner from '../../components/ui/Banner';
import FormScreen from '../../components/ui/form/FormScreen';
import FormTextField from '../../components/ui/form/FormTextField';
import {useConfirmText} from '../../hooks/useFlaggedTerms';
import type {CreateEventRequest} from '../../services/api/generated/types.gen';
import {pickChangedFields} from '../../utils/changedFields';
import EventBookField from './EventBookField';
import EventCapacityField from './EventCapacityField';
import {
  buildEventRequest,
  createEventSchema,
  EVENT_LIMITS,
  type EventForm,
  type EventFormValues,
} from './eventForm';
import EventTimeFields from './EventTimeFields';
import EventVenueFields from './EventVenueFields';

type Props = {
  title: string;
  submitLabel: string;
  notice?: string;
  defaultValues: EventFormValues;
  isSubmitting: boolean;
  onSubmit: (request: CreateEventRequest, form: EventForm) => void;
};

const EventEditorForm = ({
  notice,
  defaultValues,
  onSubmit,
  ...screenProps
}: Props) => {
  const {t} = useTranslation();
  const confirmText = useConfirmText();
  const form = useForm({
    resolver: zodResolver(createEventSchema(t)),
    defaultValues,
  });
  const {control} = form;

  const handleSubmit = form.handleSubmit(values => {
    const {title, location, description} = pickChangedFields(
      defaultValues,
      form.getValues(),
    );
    confirmText([title, location, description].join('\n'), () =>
      onSubmit(buildEventRequest(values), form),
    );
  });

  return (
    <FormScreen
      {...screenProps}
      isModal
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={handleSubmit}>
      {notice ? <Banner rounded icon="bell" message={notice} /> : null}
      <FormTextField
        control={control}
        name="title"
        label={t('events.editor.title')}
        placeholder={t('events.editor.titlePlaceholder')}
        characterLimit={EVENT_LIMITS.title.maxLength}
        returnKeyType="done"
      />
      <EventVenueFields control={control} />
      <EventTimeFields control={control} />
      <EventCapacityField control={control} />
      <EventBookField control={control} />
      <FormTextField
        multiline
        optional
        control={control}
        name="description"
        label={t('events.editor.description')}
        placeholder={t('events.editor.descriptionPlaceholder')}
        characterLimit={EVENT_LIMITS.description.maxLength}
      />
    </FormScreen>
  );
};

export default EventEditorForm;
