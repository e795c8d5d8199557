import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import BookCover from '../../../components/books/BookCover';
import PollChoiceSheet from '../../../components/polls/PollChoiceSheet';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import Field from '../../../components/ui/form/Field';
import IconButton from '../../../components/ui/IconButton';
import ListRow from '../../../components/ui/ListRow';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {PollKind} from '../../../services/api/generated/types.gen';
import {joinNames} from '../../../utils/books';
import {formatPollChoice, type PollChoice} from '../../../utils/polls';
import {filterChoices, POLL_LIMITS, type PollFormControl} from './pollForm';

const getChoiceKey = ({book, startsAt}: PollChoice) => book?.id ?? startsAt;

type ChoiceRowProps = {choice: PollChoice; onRemove: () => void};

const ChoiceRow = ({choice, onRemove}: ChoiceRowProps) => {
  const {t} = useTranslation();
  const {book} = choice;
  const title = formatPollChoice(choice);

  return (
    <Card padded={false}>
      <ListRow
        title={title}
        titleVariant="name"
        description={book ? joinNames(book.authors) : undefined}
        leading={book && <BookCover book={book} width={32} />}
        icon={book ? undefined : 'calendar'}
        action={
          <IconButton
            icon="x"
            iconSize={20}
            color="textSecondary"
            label={`${t('common.remove')}: ${title}`}
            onPress={onRemove}
          />
        }
      />
    </Card>
  );
};

type Props = {control: PollFormControl; kind: PollKind};

const PollOptionsField = ({control, kind}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {field, fieldState} = useController({control, name: 'options'});
  const choices = filterChoices(field.value, kind);

  const omitChoice = (omitted: PollChoice) =>
    field.value.filter(
      choice => getChoiceKey(choice) !== getChoiceKey(omitted),
    );

  return (
    <Field label={t('polls.editor.options')} error={fieldState.error?.message}>
      <Column gap="sm">
        {choices.map(choice => (
          <ChoiceRow
            key={getChoiceKey(choice)}
            choice={choice}
            onRemove={() => field.onChange(omitChoice(choice))}
          />
        ))}
        {choices.length < POLL_LIMITS.options.maxItems && (
          <Button
            variant="tonal"
            icon="plus"
            label={t(`polls.${kind}.add`)}
            onPress={sheet.open}
          />
        )}
      </Column>
      <PollChoiceSheet
        kind={kind}
        visible={sheet.isOpen}
        onClose={sheet.close}
        onSelect={choice => field.onChange([...omitChoice(choice), choice])}
      />
    </Field>
  );
};

export default PollOptionsField;
