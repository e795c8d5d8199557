import {useTranslation} from 'react-i18next';

import {useOptimisticBook} from '../../hooks/useShelfActions';
import type {BookSummary} from '../../services/api/generated/types.gen';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import {SHELF_ICONS} from './shelfIcons';

/** `round` ends a list row, `plain` sits in a card and `labeled` shares a row of buttons. */
export type ShelfButtonVariant = 'round' | 'plain' | 'labeled';

type Props = {
  book: BookSummary;
  variant?: ShelfButtonVariant;
  onPress: () => void;
};

const ShelfStatusButton = ({book, variant = 'round', onPress}: Props) => {
  const {t} = useTranslation();
  const shelf = useOptimisticBook(book).shelfEntry?.shelf;
  const status = shelf ? t(`shelf.names.${shelf}`) : t('shelf.add');

  if (variant === 'labeled') {
    return (
      <Button
        grow
        label={status}
        icon={shelf ? SHELF_ICONS[shelf] : 'plus'}
        trailingIcon={shelf && 'chevron-down'}
        onPress={onPress}
      />
    );
  }

  const buttonProps = {label: `${status}: ${book.title}`, onPress};
  if (shelf) {
    return (
      <IconButton {...buttonProps} variant="tonal" icon={SHELF_ICONS[shelf]} />
    );
  }
  return variant === 'round' ? (
    <IconButton {...buttonProps} variant="round" icon="plus" />
  ) : (
    <IconButton {...buttonProps} color="accent" icon="bookmark-plus" />
  );
};

export default ShelfStatusButton;
