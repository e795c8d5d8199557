import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Club, Poll} from '../../services/api/generated/types.gen';
import {useStartReadingPrompt} from '../readings/useStartReadingPrompt';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';

type Props = {poll: Poll; club: Club};

/** Starts the winning book, or opens the event editor on the winning date. */
const WinnerButton = ({poll, club}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {requestStart, isStarting, dialogProps} = useStartReadingPrompt(club);
  const {book, startsAt} =
    poll.options.find(option => option.id === poll.winnerOptionId) ?? {};
  const isStarted =
    poll.isReadingStarted || club.currentReading?.book.id === book?.id;

  return (
    <>
      {book && !isStarted && (
        <Button
          size="small"
          icon="book-open"
          label={t('polls.startReading')}
          loading={isStarting}
          onPress={() => requestStart(book)}
        />
      )}
      {startsAt && new Date(startsAt) > new Date() ? (
        <Button
          size="small"
          icon="calendar-plus"
          label={t('polls.createEvent')}
          onPress={() =>
            navigation.navigate('EventEditor', {clubId: club.id, startsAt})
          }
        />
      ) : null}
      <ConfirmDialog {...dialogProps} />
    </>
  );
};

export default WinnerButton;
