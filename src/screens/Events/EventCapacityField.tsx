import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormTextField from '../../components/ui/form/FormTextField';
import {isOnlineEvent, type EventForm} from './eventForm';

type Props = {control: EventForm['control']};

const EventCapacityField = ({control}: Props) => {
  const {t} = useTranslation();
  const [kind, isOnlineWorkshop] = useWatch({
    control,
    name: ['kind', 'isOnlineWorkshop'],
  });
  const isOnline = isOnlineEvent(kind, isOnlineWorkshop);

  return (
    <FormTextField
      optional
      control={control}
      name="capacity"
      label={t('events.editor.capacity')}
      placeholder={t('events.editor.capacityPlaceholder')}
      hint={isOnline ? t('events.editor.roomCapacityHint') : undefined}
      keyboardType="number-pad"
      returnKeyType="done"
    />
  );
};

export default EventCapacityField;
