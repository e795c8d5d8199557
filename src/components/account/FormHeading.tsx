import AppText from '../ui/AppText';
import Column from '../ui/Column';

type Props = {title: string; description: string};

const FormHeading = ({title, description}: Props) => (
  <Column gap="xs" paddingY="sm">
    <AppText role="heading" variant="tabTitle">
      {title}
    </AppText>
    <AppText color="textSecondary">{description}</AppText>
  </Column>
);

export default FormHeading;
