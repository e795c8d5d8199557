import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormCityField from '../../components/ui/form/FormCityField';
import FormScreen from '../../components/ui/form/FormScreen';
import FormTextField from '../../components/ui/form/FormTextField';
import {useConfirmText} from '../../hooks/useFlaggedTerms';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import type {Club, Photo} from '../../services/api/generated/types.gen';
import {pickChangedFields} from '../../utils/changedFields';
import ClubCoverField from './ClubCoverField';
import {
  CLUB_LIMITS,
  createClubSchema,
  getClubFormValues,
  type ClubFormValues,
} from './clubForm';
import ClubOptionFields from './ClubOptionFields';

type Props = {
  title: string;
  submitLabel: string;
  /** The club to edit, or the initial fields of a new one. */
  club: Partial<Club>;
  isSubmitting: boolean;
  onSubmit: (values: ClubFormValues, initialValues: ClubFormValues) => void;
};

const ClubEditorForm = ({club, onSubmit, ...screenProps}: Props) => {
  const {t} = useTranslation();
  const confirmText = useConfirmText();
  const [initialValues] = useState(() => getClubFormValues(club));
  const [coverUrl, setCoverUrl] = useState(club.coverUrl ?? null);
  const {control, formState, handleSubmit, setFocus, setValue} = useForm({
    resolver: zodResolver(createClubSchema(t)),
    defaultValues: initialValues,
  });

  const setCover = (photo: Photo | null) => {
    setValue('coverKey', photo?.key ?? null, {shouldDirty: true});
    setCoverUrl(photo?.feedUrl ?? null);
  };
  const upload = usePhotoUpload(setCover);

  const submitValues = (values: ClubFormValues) => {
    const {name, description, rules} = pickChangedFields(initialValues, values);
    confirmText([name, description, rules].join('\n'), () =>
      onSubmit(values, initialValues),
    );
  };

  return (
    <FormScreen
      {...screenProps}
      isModal
      isSubmitDisabled={upload.isUploading}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={handleSubmit(submitValues)}>
      <ClubCoverField
        coverUrl={coverUrl}
        upload={upload}
        onRemove={() => setCover(null)}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('clubs.editor.name')}
        characterLimit={CLUB_LIMITS.name.maxLength}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormTextField
        multiline
        optional
        control={control}
        name="description"
        label={t('clubs.editor.description')}
        placeholder={t('clubs.editor.descriptionPlaceholder')}
        characterLimit={CLUB_LIMITS.description.maxLength}
      />
      <FormCityField control={control} name="city" />
      <ClubOptionFields control={control} requestCount={club.requestCount} />
      <FormTextField
        multiline
        optional
        control={control}
        name="rules"
        label={t('clubs.detail.rules')}
        placeholder={t('clubs.editor.rulesPlaceholder')}
        characterLimit={CLUB_LIMITS.rules.maxLength}
      />
    </FormScreen>
  );
};

export default ClubEditorForm;
