import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import BottomSheet from './BottomSheet';
import Button from './Button';
import Row from './Row';

type Props = PropsWithChildren<{
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
}>;

/** Makes an inline date or time control modal. Screens use the injected `DateTimePicker`. */
const DateTimeSheet = ({title, onConfirm, onCancel, children}: Props) => {
  const {t} = useTranslation();

  return (
    <BottomSheet
      visible
      title={title}
      // The iOS calendar needs the full width of a 320-point screen.
      padded={false}
      onClose={onCancel}
      footer={
        <Row gap="sm">
          <Button
            flex
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
          />
          <Button flex label={t('common.done')} onPress={onConfirm} />
        </Row>
      }>
      {children}
    </BottomSheet>
  );
};

export default DateTimeSheet;
