import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../../components/ui/AppText';
import Column from '../../../components/ui/Column';
import ListSection from '../../../components/ui/ListSection';
import Row from '../../../components/ui/Row';
import SectionHeader from '../../../components/ui/SectionHeader';
import {spacing} from '../../../theme/metrics';
import type {PartialBook} from '../../../utils/shelfChanges';
import ContributorLinks from './ContributorLinks';

const TEXT_FIELDS = [
  'originalTitle',
  'publisher',
  'year',
  'pages',
  'isbn13',
] as const;

const FactRow = ({label, children}: PropsWithChildren<{label: string}>) => (
  <Row wrap justify="space-between" paddingX="lg" style={styles.row}>
    <AppText color="textSecondary" style={styles.label}>
      {label}
    </AppText>
    <Column align="flex-start" style={styles.values}>
      {children}
    </Column>
  </Row>
);

type Props = {book: PartialBook};

const BookFacts = ({book}: Props) => {
  const {t} = useTranslation();

  return (
    <Column>
      <SectionHeader title={t('books.detail.facts')} />
      <ListSection>
        {book.authors.length > 0 && (
          <FactRow label={t('books.fields.authors')}>
            <ContributorLinks names={book.authors} contributorRole="author" />
          </FactRow>
        )}
        {book.translators.length > 0 && (
          <FactRow label={t('books.fields.translators')}>
            <ContributorLinks
              names={book.translators}
              contributorRole="translator"
            />
          </FactRow>
        )}
        {TEXT_FIELDS.filter(field => book[field]).map(field => (
          <FactRow key={field} label={t(`books.fields.${field}`)}>
            <AppText selectable style={styles.value}>
              {book[field]}
            </AppText>
          </FactRow>
        ))}
      </ListSection>
    </Column>
  );
};

const styles = StyleSheet.create({
  // A value that does not fit beside its label moves under it.
  row: {columnGap: spacing.lg},
  label: {
    alignSelf: 'flex-start',
    marginTop: spacing.md,
    marginBottom: -spacing.sm,
  },
  values: {maxWidth: '100%'},
  value: {maxWidth: '100%', paddingVertical: spacing.md},
});

export default BookFacts;
