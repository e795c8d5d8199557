import {useTranslation} from 'react-i18next';

import Button from '../../../components/ui/Button';
import ConfirmDialog from '../../../components/ui/ConfirmDialog';
import Toolbar from '../../../components/ui/Toolbar';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useDecideReportGroup} from '../../../hooks/useModerationActions';
import type {
  ReportDecisionRequest,
  ReportGroup,
} from '../../../services/api/generated/types.gen';
import SuspensionSheet from './SuspensionSheet';

type Props = {group: ReportGroup; onDecided?: () => void};

const GroupDecisionButtons = ({group, onDecided}: Props) => {
  const {t} = useTranslation();
  const {mutate, isPending, variables} = useDecideReportGroup(group.id);
  const suspensionSheet = useDisclosure();
  const clubDialog = useDisclosure();
  const pendingDecision = isPending ? variables.decision : undefined;

  const handleDecide = (request: ReportDecisionRequest) => {
    clubDialog.close();
    if (!isPending) {
      mutate(request, {onSuccess: onDecided});
    }
  };
  const handleRemove = () => handleDecide({decision: 'remove'});

  return (
    <Toolbar gap="sm">
      <Button
        flex
        variant="secondary"
        label={t('moderation.decision.dismiss')}
        loading={pendingDecision === 'dismiss'}
        onPress={() => handleDecide({decision: 'dismiss'})}
      />
      <Button
        flex
        label={t('moderation.decision.remove')}
        loading={pendingDecision === 'remove'}
        onPress={group.targetType === 'club' ? clubDialog.open : handleRemove}
      />
      <Button
        flex
        variant="destructiveSecondary"
        label={t('moderation.decision.suspend')}
        disabled={group.authorRecord.isDeleted}
        loading={pendingDecision?.startsWith('suspend')}
        onPress={suspensionSheet.open}
      />
      <SuspensionSheet
        group={group}
        visible={suspensionSheet.isOpen}
        onDecide={handleDecide}
        onClose={suspensionSheet.close}
      />
      <ConfirmDialog
        visible={clubDialog.isOpen}
        title={t('moderation.decision.removeClubTitle')}
        message={t('moderation.decision.removeClubMessage')}
        confirmLabel={t('moderation.decision.remove')}
        onConfirm={handleRemove}
        onClose={clubDialog.close}
      />
    </Toolbar>
  );
};

export default GroupDecisionButtons;
