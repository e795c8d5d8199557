import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import type {Poll} from '../../services/api/generated/types.gen';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import AppText from '../ui/AppText';

const describeState = (
  {isClosed, closesAt, tiedOptionIds}: Poll,
  t: TFunction,
): string => {
  if (!isClosed) {
    return t('polls.closesAt', {
      date: formatDate(closesAt, 'shortDayMonth'),
      time: formatDate(closesAt, 'time'),
    });
  }
  return tiedOptionIds.length > 0 ? t('polls.tied') : t('polls.closed');
};

type Props = {poll: Poll};

const PollStatus = ({poll}: Props) => {
  const {t} = useTranslation();

  return (
    <AppText variant="caption" color="textSecondary">
      {joinDetails(
        t('polls.voterCount', {count: poll.voterCount}),
        describeState(poll, t),
      )}
    </AppText>
  );
};

export default PollStatus;
