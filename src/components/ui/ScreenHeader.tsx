import type {PropsWithChildren} from 'react';

import BackButton from './BackButton';
import HeaderBar from './HeaderBar';

type Props = PropsWithChildren<{title?: string; onBack?: () => void}>;

/** The header of a pushed screen. Its children are the buttons at the right. */
const ScreenHeader = ({title, onBack, children}: Props) => (
  <HeaderBar
    title={title}
    leading={<BackButton onPress={onBack} />}
    trailing={children}
  />
);

export default ScreenHeader;
