import {useTranslation} from 'react-i18next';

import BottomSheet from '../../../components/ui/BottomSheet';
import ListRow from '../../../components/ui/ListRow';
import ListSection from '../../../components/ui/ListSection';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Book} from '../../../services/api/generated/types.gen';
import MergeSteps from './MergeSteps';

type Props = {book: Book; disabled: boolean; onMerged: () => void};

const MergeSection = ({book, disabled, onMerged}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <ListSection>
        <ListRow
          showChevron
          icon="merge"
          title={t('catalog.merge.action')}
          description={t(
            disabled ? 'catalog.merge.saveFirst' : 'catalog.merge.description',
          )}
          disabled={disabled}
          onPress={sheet.open}
        />
      </ListSection>
      <BottomSheet
        fullHeight
        padded={false}
        visible={sheet.isOpen}
        onClose={sheet.close}
        title={t('catalog.merge.pickerTitle')}>
        <MergeSteps duplicate={book} onMerged={onMerged} />
      </BottomSheet>
    </>
  );
};

export default MergeSection;
