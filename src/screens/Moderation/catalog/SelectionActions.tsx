import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import IconButton from '../../../components/ui/IconButton';
import Toolbar from '../../../components/ui/Toolbar';

type Props = {
  selectedCount: number;
  isApproving: boolean;
  onSelectAll: () => void;
  onClear: () => void;
  onApprove: () => void;
  onReject: () => void;
};

const SelectionActions = ({
  selectedCount,
  isApproving,
  onSelectAll,
  onClear,
  onApprove,
  onReject,
}: Props) => {
  const {t} = useTranslation();

  return (
    <Column>
      <Toolbar>
        <IconButton
          icon="x"
          label={t('catalog.suggestions.clearSelection')}
          onPress={onClear}
        />
        <AppText flex variant="bodyStrong" aria-live="polite">
          {t('common.selectedCount', {count: selectedCount})}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={t('common.selectAll')}
          onPress={onSelectAll}
        />
      </Toolbar>
      <Toolbar gap="sm">
        <Button
          flex
          label={t('catalog.suggestions.approveSelected')}
          loading={isApproving}
          onPress={onApprove}
        />
        <Button
          flex
          variant="destructiveSecondary"
          label={t('catalog.suggestions.rejectSelected')}
          onPress={onReject}
        />
      </Toolbar>
    </Column>
  );
};

export default SelectionActions;
