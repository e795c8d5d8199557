import type {
  Poll,
  PollOption,
  PollOptionRequest,
} from '../services/api/generated/types.gen';
import {formatDate} from './dates';
import {joinDetails} from './text';

/** The book or the date that an option stands for. */
export type PollChoice = Pick<PollOption, 'book' | 'startsAt'>;

export const formatPollChoice = ({book, startsAt}: PollChoice): string =>
  startsAt
    ? joinDetails(
        formatDate(startsAt, 'shortDayMonth'),
        formatDate(startsAt, 'weekdayTime'),
      )
    : (book?.title ?? '');

export const buildOptionRequest = ({
  book,
  startsAt,
}: PollChoice): PollOptionRequest => (book ? {bookId: book.id} : {startsAt});

/** Returns the user's votes after a press on `pressed`, which toggles its vote. */
export const toggleVote = (poll: Poll, pressed: PollOption): string[] =>
  poll.options
    .filter(option =>
      option.id === pressed.id
        ? !option.hasOwnVote
        : option.hasOwnVote && poll.kind === 'date',
    )
    .map(option => option.id);

/** Predicts `poll` after the user's votes are replaced with `optionIds`. */
export const applyVotes = (poll: Poll, optionIds: string[]): Poll => {
  const hadVoted = poll.options.some(option => option.hasOwnVote);

  return {
    ...poll,
    voterCount:
      poll.voterCount - Number(hadVoted) + Math.sign(optionIds.length),
    options: poll.options.map(option => {
      const hasOwnVote = optionIds.includes(option.id);
      const voteCount =
        option.voteCount - Number(option.hasOwnVote) + Number(hasOwnVote);
      return {...option, hasOwnVote, voteCount};
    }),
  };
};
