import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import type {City} from '../../services/api/generated/types.gen';
import {createAccountSchemas} from '../../utils/accountSchemas';

export type SignUpForm = ReturnType<typeof useSignUpForm>;

export const useSignUpForm = () => {
  const {t} = useTranslation();
  const {displayName, handle, email, newPassword} = createAccountSchemas(t);
  const schema = z.object({
    displayName,
    handle,
    email,
    password: newPassword,
    city: z.custom<City | null>(),
  });

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      displayName: '',
      handle: '',
      email: '',
      password: '',
      city: null,
    },
  });
};
