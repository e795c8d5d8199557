import {useTranslation} from 'react-i18next';

import Button from '../../components/ui/Button';
import Row from '../../components/ui/Row';
import {useDecideJoinRequests} from '../../hooks/useClubMembers';
import type {JoinDecision} from '../../services/api/generated/types.gen';

type Props = {clubId: string; userIds: string[]};

const JoinDecisionButtons = ({clubId, userIds}: Props) => {
  const {t} = useTranslation();
  const {mutate, isPending, variables} = useDecideJoinRequests(clubId);

  const getButtonProps = (decision: JoinDecision) => ({
    label: t(`common.${decision}`),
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
