import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../theme/metrics';
import AppText from '../AppText';
import AppTextInput, {type AppTextInputProps} from '../AppTextInput';
import IconButton from '../IconButton';
import CharacterCounter from './CharacterCounter';
import Field from './Field';
import InputFrame, {INPUT_HEIGHT} from './InputFrame';
import type {FieldLabelProps} from './types';

const PASSWORD_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export type TextFieldProps = AppTextInputProps &
  FieldLabelProps & {
    value: string;
    error?: string;
    /** Shows a counter near this number of code points. Longer text is kept, for the schema to refuse. */
    characterLimit?: number;
    /** Fixed text before the value, such as "@". */
    prefix?: string;
    trailing?: ReactNode;
  };

const TextField = ({
  label,
  hint,
  optional,
  error,
  characterLimit,
  prefix,
  trailing,
  secureTextEntry,
  // iOS leaves a multiline input that scrolls by itself under the keyboard.
  scrollEnabled = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) => {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={inputProps.value} limit={characterLimit} />
  );

  return (
    <Field
      label={label}
      hint={hint}
      optional={optional}
      error={error}
      counter={counter}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        {prefix ? (
          <AppText color="textSecondary" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(secureTextEntry && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          scrollEnabled={scrollEnabled}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            scrollEnabled && styles.scrollable,
            style,
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            iconSize={20}
            color="textSecondary"
            label={
              isRevealed
                ? t('common.form.hidePassword')
                : t('common.form.showPassword')
            }
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputFrame>
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {flex: 1, minHeight: INPUT_HEIGHT, paddingHorizontal: spacing.md},
  multiline: {
    minHeight: 112,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  scrollable: {maxHeight: 220},
  prefix: {marginLeft: spacing.md, marginRight: -10},
  trailing: {paddingRight: spacing.md},
});

export default TextField;
