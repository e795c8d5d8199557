import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import BookCover from '../../../components/books/BookCover';
import {getCoverTint} from '../../../components/books/coverDesign';
import AppText from '../../../components/ui/AppText';
import Column from '../../../components/ui/Column';
import Row from '../../../components/ui/Row';
import VerticalGradient from '../../../components/ui/VerticalGradient';
import {useOverlayHeaderHeight} from '../../../context/StatusBannerHeightContext';
import {useAppTheme} from '../../../context/ThemeContext';
import type {BookSummary} from '../../../services/api/generated/types.gen';
import {spacing} from '../../../theme/metrics';
import {joinNames} from '../../../utils/books';
import {joinDetails} from '../../../utils/text';
import ContributorLinks from './ContributorLinks';

export const COVER_WIDTH = 136;
// BookFacts lists every author.
const MAX_AUTHOR_COUNT = 3;

type Props = {book: BookSummary};

const BookHeading = ({book}: Props) => {
  const {t} = useTranslation();
  const {isDark} = useAppTheme();
  const paddingTop = useOverlayHeaderHeight() + spacing.sm;
  const details = [
    book.translators.length > 0 &&
      t('books.translatedBy', {names: joinNames(book.translators)}),
    joinDetails(
      book.publisher,
      book.year,
      book.pages && t('books.pageCount', {count: book.pages}),
    ),
  ];

  return (
    <Column>
      <Column align="center" style={[styles.cover, {paddingTop}]}>
        <VerticalGradient
          color={getCoverTint(book.id)}
          topOpacity={isDark ? 0.8 : 0.55}
        />
        <BookCover book={book} width={COVER_WIDTH} />
      </Column>
      <Column align="center" paddingX="lg">
        <AppText
          selectable
          role="heading"
          variant="titleLarge"
          align="center"
          style={styles.title}>
          {book.title}
        </AppText>
        <Row wrap justify="center" style={styles.authors}>
          <ContributorLinks
            names={book.authors.slice(0, MAX_AUTHOR_COUNT)}
            contributorRole="author"
            align="center"
          />
        </Row>
        <AppText variant="secondary" color="textSecondary" align="center">
          {details.filter(Boolean).join('\n')}
        </AppText>
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  // The tint ends above the text, which keeps its contrast at any title length.
  cover: {paddingBottom: spacing.lg},
  title: {maxWidth: '100%'},
  // The links' touch targets are taller than their text.
  authors: {
    minHeight: spacing.xl,
    maxWidth: '100%',
    columnGap: spacing.lg,
    marginVertical: -spacing.xs,
  },
});

export default BookHeading;
