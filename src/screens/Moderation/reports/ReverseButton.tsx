import {useTranslation} from 'react-i18next';

import Button from '../../../components/ui/Button';
import ConfirmDialog from '../../../components/ui/ConfirmDialog';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useReverseSanctions} from '../../../hooks/useModerationActions';
import type {SanctionSummary} from '../../../services/api/generated/types.gen';

type Props = {sanction: SanctionSummary; variant: 'primary' | 'tonal'};

const ReverseButton = ({sanction, variant}: Props) => {
  const {t} = useTranslation();
  const dialog = useDisclosure();
  const reversal = useReverseSanctions();

  return (
    <>
      <Button
        flex
        variant={variant}
        label={t('moderation.history.reverse')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        destructive={false}
        title={t('moderation.history.reverseTitle')}
        message={t(`moderation.history.reverseMessages.${sanction.kind}`)}
        confirmLabel={t('moderation.history.reverse')}
        loading={reversal.isPending}
        onConfirm={() =>
          reversal.mutate([sanction.id], {onSuccess: dialog.close})
        }
        onClose={dialog.close}
      />
    </>
  );
};

export default ReverseButton;
