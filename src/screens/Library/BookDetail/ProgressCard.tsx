import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import ProgressRow from '../../../components/readings/ProgressRow';
import Card from '../../../components/ui/Card';
import ProgressBar from '../../../components/ui/ProgressBar';
import type {BookSummary} from '../../../services/api/generated/types.gen';
import {spacing} from '../../../theme/metrics';
import {getReadingProgress} from '../../../utils/readingProgress';

type Props = {book: BookSummary};

const ProgressCard = ({book}: Props) => {
  const {t} = useTranslation();

  return (
    <Card gap="xs" style={styles.card}>
      <ProgressRow book={book} />
      <ProgressBar
        progress={getReadingProgress(book).position}
        label={t('posts.feed.readingProgress')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
});

export default ProgressCard;
