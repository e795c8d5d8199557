import type {PropsWithChildren} from 'react';

import AppText from '../../../components/ui/AppText';
import Column from '../../../components/ui/Column';

type Props = PropsWithChildren<{title: string; isTarget?: boolean}>;

const EvidenceSection = ({title, isTarget, children}: Props) => (
  <Column gap="xs">
    <AppText
      role="heading"
      variant="captionStrong"
      color={isTarget ? 'error' : 'textSecondary'}>
      {title}
    </AppText>
    {children}
  </Column>
);

export default EvidenceSection;
