import type {PropsWithChildren} from 'react';

import AppText from '../ui/AppText';
import Column from '../ui/Column';

type Props = PropsWithChildren<{message: string}>;

/** Explains, in place of the input, why the user cannot write. */
const ComposerNotice = ({message, children}: Props) => (
  <Column gap="sm" padding="md">
    <AppText variant="secondary" color="textSecondary" align="center">
      {message}
    </AppText>
    {children}
  </Column>
);

export default ComposerNotice;
