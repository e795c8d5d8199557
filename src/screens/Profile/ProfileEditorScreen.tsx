import {useTranslation} from 'react-i18next';

import FormCityField from '../../components/ui/form/FormCityField';
import FormScreen from '../../components/ui/form/FormScreen';
import FormTextField from '../../components/ui/form/FormTextField';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import type {ScreenProps} from '../../navigation/routes';
import AvatarField from './AvatarField';
import {PROFILE_LIMITS, useProfileForm} from './useProfileForm';

const ProfileEditorScreen = ({navigation}: ScreenProps<'ProfileEditor'>) => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {form, avatarUrl, setAvatar, handleSubmit, isSubmitting} =
    useProfileForm(user, () => navigation.goBack());
  const upload = usePhotoUpload(setAvatar);

  return (
    <FormScreen
      isModal
      title={t('users.editor.title')}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
      isSubmitting={isSubmitting}
      isSubmitDisabled={upload.isUploading}
      hasUnsavedChanges={form.formState.isDirty || upload.isUploading}>
      <AvatarField
        user={{...user, avatarUrl}}
        upload={upload}
        onRemove={() => setAvatar(null)}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.fields.displayName')}
        characterLimit={PROFILE_LIMITS.displayName.maxLength}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('bio')}
      />
      <FormTextField
        multiline
        optional
        control={form.control}
        name="bio"
        label={t('users.editor.bio')}
        placeholder={t('users.editor.bioPlaceholder')}
        characterLimit={PROFILE_LIMITS.bio.maxLength}
      />
      <FormCityField
        control={form.control}
        name="city"
        hint={t('auth.signUpForm.cityHint')}
      />
      <ListSection>
        <ListRow
          destructive
          showChevron
          icon="trash"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ListSection>
    </FormScreen>
  );
};

export default ProfileEditorScreen;
