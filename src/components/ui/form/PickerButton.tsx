import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme/metrics';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import type {IconName} from '../icons';
import Touchable from '../Touchable';
import InputFrame, {INPUT_HEIGHT} from './InputFrame';

type Props = {
  /** What a screen reader announces before the value. */
  label: string;
  value: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  showChevron?: boolean;
  isInvalid?: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
};

/** A button that looks like an input and opens a picker. */
const PickerButton = ({
  label,
  value,
  placeholder,
  icon,
  showChevron,
  isInvalid,
  onPress,
  onClear,
}: Props) => {
  const {t} = useTranslation();

  return (
    <InputFrame isInvalid={isInvalid}>
      <Touchable
        aria-label={label}
        aria-valuetext={value || placeholder}
        onPress={() => onPress()}
        style={styles.button}>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <AppText color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {value || placeholder}
        </AppText>
        {showChevron && (
          <Icon name="chevron-down" size={18} color="textSecondary" />
        )}
      </Touchable>
      {onClear && value ? (
        <IconButton
          icon="x"
          iconSize={18}
          color="textSecondary"
          label={`${t('common.clear')}: ${label}`}
          onPress={onClear}
        />
      ) : null}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: INPUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  value: {flexGrow: 1},
});

export default PickerButton;
