import AppText from '../ui/AppText';
import Column from '../ui/Column';

type Props = {message: string};

/** Explains, in place of the input, why the user cannot write. */
const ComposerNotice = ({message}: Props) => (
  <Column padding="md">
    <AppText variant="secondary" color="textSecondary" align="center">
      {message}
    </AppText>
  </Column>
);

export default ComposerNotice;
