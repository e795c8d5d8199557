import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {useAppTheme} from '../../context/ThemeContext';
import {layout, opacity, spacing} from '../../theme/metrics';
import type {TextVariant} from '../../theme/typography';
import AppText from './AppText';
import Column from './Column';
import {flexStyles} from './flexStyles';
import Icon from './Icon';
import type {IconName} from './icons';
import Row from './Row';

export type ListRowProps = AccessibilityProps & {
  title: string;
  titleVariant?: TextVariant;
  description?: string;
  /** Applies to both the title and the description. */
  numberOfLines?: number;
  icon?: IconName;
  /** An avatar, cover or tile before the text. */
  leading?: ReactNode;
  /** The current setting, written at the end of the row. */
  value?: string;
  /** A static element at the end of the row. */
  trailing?: ReactNode;
  /** A control with its own touch target, beside the row's. */
  action?: ReactNode;
  showChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

const ListRow = ({
  title,
  titleVariant = 'body',
  description,
  numberOfLines,
  icon,
  leading,
  value,
  trailing,
  action,
  showChevron,
  destructive,
  disabled,
  onPress,
  ...accessibilityProps
}: ListRowProps) => {
  const {colors} = useAppTheme();

  const content = (
    <Row
      gap="md"
      paddingX="lg"
      paddingY="sm"
      style={[styles.content, disabled && styles.disabled]}>
      {leading}
      {icon && (
        <Icon name={icon} color={destructive ? 'error' : 'textSecondary'} />
      )}
      <Column flex>
        <AppText
          variant={titleVariant}
          numberOfLines={numberOfLines}
          color={destructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {description ? (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={numberOfLines}>
            {description}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {showChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Row>
  );

  return (
    <Row>
      {onPress ? (
        <TouchableRipple
          role="button"
          {...accessibilityProps}
          disabled={disabled}
          onPress={() => onPress()}
          rippleColor={colors.pressed}
          underlayColor={colors.pressed}
          style={flexStyles.fill}>
          {content}
        </TouchableRipple>
      ) : (
        <Column flex {...accessibilityProps}>
          {content}
        </Column>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  content: {minHeight: 52},
  disabled: {opacity: opacity.disabled},
  value: {maxWidth: '45%'},
  action: {
    maxWidth: '50%',
    marginLeft: -spacing.xs,
    paddingRight: layout.gutter,
  },
});

export default ListRow;
