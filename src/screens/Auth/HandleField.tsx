import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormTextField from '../../components/ui/form/FormTextField';
import Icon from '../../components/ui/Icon';
import {useHandleAvailability} from '../../hooks/useAuth';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {isValidHandle, normalizeHandle} from '../../utils/accountSchemas';
import type {SignUpForm} from './useSignUpForm';

type Props = {form: SignUpForm};

const HandleField = ({form: {control, setFocus}}: Props) => {
  const {t} = useTranslation();
  const handle = normalizeHandle(useWatch({control, name: 'handle'}));
  const isSettled = useDebouncedValue(handle) === handle;
  const {data: isAvailable} = useHandleAvailability(
    isSettled && isValidHandle(handle) ? handle : null,
  );

  return (
    <FormTextField
      control={control}
      name="handle"
      label={t('auth.fields.handle')}
      prefix="@"
      hint={
        isAvailable
          ? t('auth.signUpForm.handleAvailable', {handle})
          : t('auth.signUpForm.handleRules')
      }
      error={isAvailable === false ? t('errors.handle_taken') : undefined}
      trailing={isAvailable && <Icon name="circle-check" color="success" />}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="next"
      onSubmitEditing={() => setFocus('email')}
    />
  );
};

export default HandleField;
