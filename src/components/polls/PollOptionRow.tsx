import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useWithdrawOption} from '../../hooks/usePolls';
import type {Poll, PollOption} from '../../services/api/generated/types.gen';
import {layout, spacing} from '../../theme/metrics';
import {formatNumber} from '../../utils/numbers';
import {formatPollChoice} from '../../utils/polls';
import {joinDetails} from '../../utils/text';
import BookCover from '../books/BookCover';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import SelectionIndicator from '../ui/SelectionIndicator';
import Touchable from '../ui/Touchable';

type Props = {poll: Poll; option: PollOption; onPress: () => void};

const PollOptionRow = ({poll, option, onPress}: Props) => {
  const {t} = useTranslation();
  const withdrawal = useWithdrawOption(poll.id);
  const {book, voteCount, hasOwnVote} = option;
  const title = formatPollChoice(option);
  const isWinner = option.id === poll.winnerOptionId;
  const hasLost =
    poll.isClosed && !isWinner && !poll.tiedOptionIds.includes(option.id);
  const canWithdraw =
    option.isOwnNomination && voteCount === 0 && !poll.isClosed;

  return (
    <Row>
      <Touchable
        role={book ? 'radio' : 'checkbox'}
        aria-checked={hasOwnVote}
        aria-label={joinDetails(
          title,
          t('polls.voteCount', {count: voteCount}),
          isWinner ? t('polls.winner') : null,
        )}
        disabled={poll.isClosed}
        onPress={onPress}
        style={styles.option}>
        {book ? (
          <BookCover book={book} width={28} />
        ) : (
          <SelectionIndicator shape="checkbox" selected={hasOwnVote} />
        )}
        <Column flex gap="xs">
          <Row gap="xs">
            {isWinner && <Icon name="crown" size={16} color="star" />}
            <AppText
              flex
              variant="nameSmall"
              color={hasLost ? 'textSecondary' : 'text'}
              numberOfLines={book ? 2 : undefined}>
              {title}
            </AppText>
            {book && hasOwnVote && (
              <Icon name="circle-check" size={16} color="accent" />
            )}
            <AppText
              variant="secondary"
              color={hasOwnVote ? 'accent' : 'textSecondary'}>
              {formatNumber(voteCount)}
            </AppText>
          </Row>
          <View aria-hidden>
            <ProgressBar
              label={title}
              progress={voteCount / Math.max(poll.voterCount, 1)}
              color={hasLost ? 'textSecondary' : 'accent'}
            />
          </View>
        </Column>
      </Touchable>
      {canWithdraw && (
        <IconButton
          icon="x"
          iconSize={18}
          color="textSecondary"
          label={t('polls.withdraw', {title})}
          loading={withdrawal.isPending}
          onPress={() => withdrawal.mutate(option.id)}
          style={styles.withdraw}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.xs,
  },
  withdraw: {marginRight: -spacing.md},
});

export default PollOptionRow;
