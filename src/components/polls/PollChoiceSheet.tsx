import dayjs from 'dayjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {PollKind} from '../../services/api/generated/types.gen';
import type {PollChoice} from '../../utils/polls';
import BookPickerSheet from '../books/BookPickerSheet';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Column from '../ui/Column';
import DateTimeField from '../ui/form/DateTimeField';

const DEFAULT_START_HOUR = 20;

const getDefaultDate = () =>
  dayjs().add(1, 'week').hour(DEFAULT_START_HOUR).startOf('hour').toDate();

const DateForm = ({onSubmit}: {onSubmit: (date: Date) => void}) => {
  const {t} = useTranslation();
  const [date, setDate] = useState(getDefaultDate);
  const now = new Date();

  return (
    <Column gap="lg">
      <DateTimeField
        label={t('polls.editor.meetingTime')}
        value={date}
        minimumDate={now}
        error={date <= now ? t('polls.editor.timeInPast') : undefined}
        onChange={value => setDate(value ?? date)}
      />
      <Button
        label={t('common.add')}
        disabled={date <= now}
        onPress={() => onSubmit(date)}
      />
    </Column>
  );
};

type Props = {
  kind: PollKind;
  visible: boolean;
  onSelect: (choice: PollChoice) => void;
  onClose: () => void;
};

/** Picks a book or a date for a poll, and closes itself. */
const PollChoiceSheet = ({kind, onSelect, ...sheetProps}: Props) => {
  const {t} = useTranslation();
  const title = t(`polls.${kind}.add`);

  const handleDate = (date: Date) => {
    sheetProps.onClose();
    onSelect({book: null, startsAt: date.toISOString()});
  };

  return kind === 'book' ? (
    <BookPickerSheet
      {...sheetProps}
      title={title}
      onSelect={book => onSelect({book, startsAt: null})}
    />
  ) : (
    <BottomSheet {...sheetProps} title={title}>
      <DateForm onSubmit={handleDate} />
    </BottomSheet>
  );
};

export default PollChoiceSheet;
