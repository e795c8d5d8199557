import type {ColorToken} from '../../theme/colors';
import {typography, type TextVariant} from '../../theme/typography';
import AppText from './AppText';
import {flexStyles} from './flexStyles';
import Icon from './Icon';
import type {IconName} from './icons';
import Row from './Row';

type Props = {
  icon: IconName;
  label: string;
  variant?: TextVariant;
  color?: ColorToken;
  numberOfLines?: number;
};

/** A line of detail that starts with an icon of the text's size. */
const IconLabel = ({
  icon,
  label,
  variant = 'secondary',
  color = 'textSecondary',
  numberOfLines,
}: Props) => (
  <Row gap="xs" style={flexStyles.shrink}>
    <Icon name={icon} size={typography[variant].fontSize + 1} color={color} />
    <AppText variant={variant} color={color} numberOfLines={numberOfLines}>
      {label}
    </AppText>
  </Row>
);

export default IconLabel;
