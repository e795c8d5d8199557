import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import BookPickerSheet from '../../components/books/BookPickerSheet';
import Field from '../../components/ui/form/Field';
import PickerButton from '../../components/ui/form/PickerButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {EventForm} from './eventForm';

type Props = {control: EventForm['control']};

const EventBookField = ({control}: Props) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'book'});
  const sheet = useDisclosure();
  const label = t('events.editor.book');

  return (
    <Field optional label={label}>
      <PickerButton
        icon="book-open"
        label={label}
        value={field.value?.title}
        placeholder={t('events.editor.selectBook')}
        onPress={sheet.open}
        onClear={() => field.onChange(null)}
      />
      <BookPickerSheet
        visible={sheet.isOpen}
        onClose={sheet.close}
        onSelect={field.onChange}
      />
    </Field>
  );
};

export default EventBookField;
