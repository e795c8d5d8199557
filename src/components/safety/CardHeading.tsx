import type {Tone} from '../../theme/colors';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import type {IconName} from '../ui/icons';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';

type Props = {icon: IconName; tone: Tone; title: string; details: string};

const CardHeading = ({icon, tone, title, details}: Props) => (
  <Row gap="md">
    <IconTile icon={icon} tone={tone} />
    <Column flex>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {details}
      </AppText>
    </Column>
  </Row>
);

export default CardHeading;
