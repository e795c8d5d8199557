import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import Spinner from './Spinner';

export type NextPageState = {
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
};

type Props = {query: NextPageState};

/** A spinner while the next page loads, and a retry button when it has failed. */
const NextPageStatus = ({query}: Props) => {
  const {t} = useTranslation();
  const hasFailed = query.isFetchNextPageError && !query.isFetchingNextPage;
  useAnnouncement(hasFailed ? t('common.states.pageFailed') : undefined);

  if (query.isFetchingNextPage) {
    return (
      <Column padding="lg">
        <Spinner />
      </Column>
    );
  }
  if (!hasFailed) {
    return null;
  }

  return (
    <Column align="center" gap="xs" padding="lg">
      <AppText role="alert" variant="secondary" color="textSecondary">
        {t('common.states.pageFailed')}
      </AppText>
      <Button
        variant="tonal"
        size="small"
        icon="refresh-cw"
        label={t('common.retry')}
        onPress={query.fetchNextPage}
      />
    </Column>
  );
};

export default NextPageStatus;
