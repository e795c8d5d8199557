import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import BottomSheet from './BottomSheet';
import type {IconName} from './icons';
import ListRow from './ListRow';
import type {Action} from './types';

export type SheetAction = Action & {
  icon: IconName;
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
};

type Props = {
  visible: boolean;
  onClose: () => void;
  title?: string;
  /** Entries without an action are skipped, which allows `canEdit && {…}`. */
  actions: readonly (SheetAction | false | null | undefined)[];
  /** Content above the actions. */
  children?: ReactNode;
};

/** A menu that closes itself when an action is chosen. */
const ActionSheet = ({actions, children, ...sheetProps}: Props) => {
  const {t} = useTranslation();

  return (
    <BottomSheet
      {...sheetProps}
      accessibilityLabel={sheetProps.title ?? t('common.menu')}
      padded={false}>
      {children}
      {actions
        .filter(action => !!action)
        .map(({label, onPress, ...rowProps}) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
    </BottomSheet>
  );
};

export default ActionSheet;
