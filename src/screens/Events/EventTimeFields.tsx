import dayjs from 'dayjs';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import DateTimeField from '../../components/ui/form/DateTimeField';
import type {EventForm} from './eventForm';

type Props = {control: EventForm['control']};

const EventTimeFields = ({control}: Props) => {
  const {t} = useTranslation();
  const {field: start} = useController({
    control,
    name: 'startsAt',
    rules: {deps: 'endsAt'},
  });
  const {field: end, fieldState: endState} = useController({
    control,
    name: 'endsAt',
  });

  // Moving the start keeps a valid duration, as in a calendar app.
  const handleStartChange = (date: Date | null) => {
    const durationMs = dayjs(end.value).diff(start.value);
    start.onChange(date);
    if (durationMs > 0) {
      end.onChange(dayjs(date).add(durationMs).toDate());
    }
  };

  return (
    <>
      <DateTimeField
        label={t('events.editor.startsAt')}
        value={start.value}
        minimumDate={dayjs().startOf('day').toDate()}
        onChange={handleStartChange}
      />
      <DateTimeField
        label={t('events.editor.endsAt')}
        value={end.value}
        minimumDate={dayjs(start.value).startOf('day').toDate()}
        error={endState.error?.message}
        onChange={end.onChange}
      />
    </>
  );
};

export default EventTimeFields;
