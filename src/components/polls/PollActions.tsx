import {StyleSheet} from 'react-native';

import {useClub} from '../../hooks/useClubs';
import type {Poll} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import {isClubAdmin} from '../../utils/clubMembership';
import Row from '../ui/Row';
import BreakTieButton from './BreakTieButton';
import ClosePollButton from './ClosePollButton';
import NominateButton from './NominateButton';
import WinnerButton from './WinnerButton';

type Props = {poll: Poll};

const PollActions = ({poll}: Props) => {
  const {data: club} = useClub(poll.clubId);
  const isAdmin = club !== undefined && isClubAdmin(club);

  return (
    <Row wrap style={styles.actions}>
      {!poll.isClosed && poll.allowsNominations && (
        <NominateButton poll={poll} />
      )}
      {isAdmin && !poll.isClosed && <ClosePollButton pollId={poll.id} />}
      {isAdmin && poll.tiedOptionIds.length > 0 && (
        <BreakTieButton poll={poll} />
      )}
      {isAdmin && <WinnerButton poll={poll} club={club} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  actions: {columnGap: spacing.sm},
});

export default PollActions;
