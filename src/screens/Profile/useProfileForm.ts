import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import type {City} from '../../config/cities';
import {useConfirmText} from '../../hooks/useFlaggedTerms';
import {useUpdateProfile} from '../../hooks/useUsers';
import {limits} from '../../services/api/generated/limits.gen';
import type {CurrentUser, Photo} from '../../services/api/generated/types.gen';
import {setFieldErrors} from '../../services/api/setFieldErrors';
import {createAccountSchemas} from '../../utils/accountSchemas';
import {pickChangedFields} from '../../utils/changedFields';
import {createTextSchema} from '../../utils/fieldSchemas';

export const PROFILE_LIMITS = limits.UpdateCurrentUserRequest;

export const useProfileForm = (user: CurrentUser, onSaved: () => void) => {
  const {t} = useTranslation();
  const confirmText = useConfirmText();
  const updateProfile = useUpdateProfile(onSaved);
  const {displayName, bio, city, avatarKey} = user;
  const [initialValues] = useState({displayName, bio, city, avatarKey});
  const [avatarUrl, setAvatarUrl] = useState(user.avatarUrl);
  const schema = z.object({
    displayName: createAccountSchemas(t).displayName,
    bio: createTextSchema(t, PROFILE_LIMITS.bio),
    city: z.custom<City | null>(),
    avatarKey: z.string().nullable(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
  });

  const setAvatar = (photo: Photo | null) => {
    form.setValue('avatarKey', photo?.key ?? null, {shouldDirty: true});
    setAvatarUrl(photo?.feedUrl ?? null);
  };

  const handleSubmit = form.handleSubmit(values => {
    const changes = pickChangedFields(initialValues, values);
    confirmText([changes.displayName, changes.bio].join('\n'), () =>
      updateProfile.mutate(changes, {
        onError: error => setFieldErrors(form, error),
      }),
    );
  });

  return {
    form,
    avatarUrl,
    setAvatar,
    handleSubmit,
    isSubmitting: updateProfile.isPending,
  };
};
