import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {layout, radius, spacing} from '../../theme/metrics';
import AppTextInput, {type AppTextInputProps} from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

type Props = Omit<AppTextInputProps, 'style'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  /** An IconButton that is shown while the field is empty. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const SearchField = ({trailing, style, ...inputProps}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <View
      style={[
        styles.field,
        {backgroundColor: colors.surface, borderColor: colors.border},
        style,
      ]}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value === '' ? (
        trailing
      ) : (
        <IconButton
          icon="x"
          iconSize={18}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  input: {
    flex: 1,
    minHeight: layout.touchTarget,
    paddingLeft: spacing.sm,
  },
});

export default SearchField;
