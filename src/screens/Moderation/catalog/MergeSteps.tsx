import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import ScrollContent from '../../../components/ui/ScrollContent';
import {useMergeBook} from '../../../hooks/useCatalog';
import type {BookSummary} from '../../../services/api/generated/types.gen';
import {showSuccessToast} from '../../../services/toast';
import CatalogBookDetails from './CatalogBookDetails';
import CatalogSearch from './CatalogSearch';

const MAX_DEFAULT_TEXT_LENGTH = 100;

type Props = {duplicate: BookSummary; onMerged: () => void};

/** Picks the record that stays, then shows both records for confirmation. */
const MergeSteps = ({duplicate, onMerged}: Props) => {
  const {t} = useTranslation();
  const [target, setTarget] = useState<BookSummary>();
  const mergeBook = useMergeBook(duplicate.id);

  const handleMerged = () => {
    showSuccessToast(t('catalog.merge.done'));
    onMerged();
  };

  if (!target) {
    return (
      <CatalogSearch
        defaultText={duplicate.title.slice(0, MAX_DEFAULT_TEXT_LENGTH)}
        excludedBookId={duplicate.id}
        onSelect={setTarget}
      />
    );
  }

  return (
    <ScrollContent>
      <Card variant="inner" gap="sm">
        <AppText variant="captionStrong" color="error">
          {t('catalog.merge.removed')}
        </AppText>
        <CatalogBookDetails book={duplicate} />
      </Card>
      <Card variant="inner" gap="sm">
        <AppText variant="captionStrong" color="success">
          {t('catalog.merge.kept')}
        </AppText>
        <CatalogBookDetails book={target} />
      </Card>
      <Banner
        rounded
        tone="warning"
        icon="triangle-alert"
        message={t('catalog.merge.warning')}
      />
      <Button
        variant="destructive"
        label={t('catalog.merge.confirm')}
        loading={mergeBook.isPending}
        onPress={() => mergeBook.mutate(target.id, {onSuccess: handleMerged})}
      />
      <Button
        variant="text"
        label={t('catalog.merge.pickAnother')}
        onPress={() => setTarget(undefined)}
      />
    </ScrollContent>
  );
};

export default MergeSteps;
