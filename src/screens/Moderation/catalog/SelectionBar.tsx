import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import Divider from '../../../components/ui/Divider';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import {useAppTheme} from '../../../context/ThemeContext';

type Props = {
  selectedCount: number;
  isApproving: boolean;
  onSelectAll: () => void;
  onClear: () => void;
  onApprove: () => void;
  onReject: () => void;
};

const SelectionBar = ({
  selectedCount,
  isApproving,
  onSelectAll,
  onClear,
  onApprove,
  onReject,
}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <Column style={{backgroundColor: colors.surface}}>
      <Divider />
      <Column paddingX="md" paddingY="sm">
        <Row>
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
        </Row>
        <Row gap="sm">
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
        </Row>
      </Column>
    </Column>
  );
};

export default SelectionBar;
