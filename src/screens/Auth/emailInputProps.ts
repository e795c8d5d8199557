import type {TextInputProps} from 'react-native';

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoComplete: 'email',
  // iOS saves a password together with the field that has this content type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
