import {useTranslation} from 'react-i18next';

import {useSetVotes} from '../../hooks/usePolls';
import type {Poll} from '../../services/api/generated/types.gen';
import {applyVotes, toggleVote} from '../../utils/polls';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import PollActions from './PollActions';
import PollOptionRow from './PollOptionRow';
import PollStatus from './PollStatus';

type Props = {question: string; poll: Poll};

/** A poll inside a chat bubble. Key it by the poll's id. */
const PollCard = ({question, poll: cachedPoll}: Props) => {
  const {t} = useTranslation();
  const votes = useSetVotes(cachedPoll.id);
  const poll = votes.isPending
    ? applyVotes(cachedPoll, votes.variables)
    : cachedPoll;

  return (
    <Column gap="xs">
      <AppText variant="bodyStrong">{question}</AppText>
      {!poll.isClosed && (
        <AppText variant="caption" color="textSecondary">
          {poll.options.length > 0
            ? t(`polls.${poll.kind}.voteHint`)
            : t('polls.noOptions')}
        </AppText>
      )}
      <Column
        role={poll.kind === 'book' ? 'radiogroup' : 'group'}
        aria-label={question}>
        {poll.options.map(option => (
          <PollOptionRow
            key={option.id}
            poll={poll}
            option={option}
            onPress={() => votes.mutate(toggleVote(poll, option))}
          />
        ))}
      </Column>
      <PollStatus poll={poll} />
      <PollActions poll={poll} />
    </Column>
  );
};

export default PollCard;
