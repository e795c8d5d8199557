import {useTranslation} from 'react-i18next';

import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import {useDecideJoinRequests} from '../../hooks/useClubMembers';
import type {JoinDecision} from '../../services/api/generated/types.gen';
import {joinDetails} from '../../utils/text';

type Props = {
  clubId: string;
  userIds: string[];
  /** Tells screen readers whose request the buttons answer. */
  userName?: string;
};

const JoinDecisionButtons = ({clubId, userIds, userName}: Props) => {
  const {t} = useTranslation();
  const {mutate, isPending, variables} = useDecideJoinRequests(clubId);

  const getButtonProps = (decision: JoinDecision) => ({
    label: t(`common.${decision}`),
    accessibilityLabel: joinDetails(t(`common.${decision}`), userName),
    loading: isPending && variables.decision === decision,
    disabled: isPending && variables.decision !== decision,
    onPress: () => mutate({userIds, decision}),
  });

  return (
    <Row gap="sm">
      <Button flex variant="secondary" {...getButtonProps('decline')} />
      <Button flex {...getButtonProps('accept')} />
    </Row>
  );
};

export default JoinDecisionButtons;
