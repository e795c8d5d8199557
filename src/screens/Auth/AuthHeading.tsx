import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';

type Props = {title: string; description: string};

const AuthHeading = ({title, description}: Props) => (
  <Column gap="xs" paddingY="sm">
    <AppText role="heading" variant="tabTitle">
      {title}
    </AppText>
    <AppText color="textSecondary">{description}</AppText>
  </Column>
);

export default AuthHeading;
