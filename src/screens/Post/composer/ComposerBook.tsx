import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import BookCover from '../../../components/books/BookCover';
import StarRatingInput from '../../../components/books/StarRatingInput';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import IconButton from '../../../components/ui/IconButton';
import IconTile from '../../../components/ui/IconTile';
import ListRow from '../../../components/ui/ListRow';
import Row from '../../../components/ui/Row';
import {spacing} from '../../../theme/metrics';
import {joinNames} from '../../../utils/books';
import type {DraftProps} from './types';

type Props = DraftProps & {onPickBook: () => void};

const ComposerBook = ({
  draft: {kind, book, rating},
  onChange,
  onPickBook,
}: Props) => {
  const {t} = useTranslation();
  const isReview = kind === 'review';

  if (!book) {
    return isReview ? (
      <Card variant="dashed" padded={false}>
        <ListRow
          leading={<IconTile icon="book-plus" tone="accent" />}
          title={t('posts.composer.chooseBook')}
          titleVariant="bodyStrong"
          description={t('posts.composer.chooseBookHint')}
          onPress={onPickBook}
        />
      </Card>
    ) : null;
  }

  return (
    <Card>
      <Row gap="md">
        <BookCover book={book} width={isReview ? 60 : 48} />
        <Column flex>
          <AppText variant="name" numberOfLines={2} style={styles.title}>
            {book.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {joinNames(book.authors)}
          </AppText>
          {isReview && (
            <StarRatingInput
              size={30}
              value={rating}
              onChange={value => onChange({rating: value})}
            />
          )}
        </Column>
      </Row>
      <IconButton
        icon="x"
        iconSize={18}
        color="textSecondary"
        label={t('posts.composer.removeBook')}
        onPress={() => onChange({book: null, rating: null})}
        style={styles.removeButton}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  title: {marginRight: spacing.xl},
  removeButton: {position: 'absolute', top: 0, right: 0},
});

export default ComposerBook;
