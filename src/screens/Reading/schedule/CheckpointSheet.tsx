import {useTranslation} from 'react-i18next';

import FormSheet from '../../../components/ui/form/FormSheet';
import {useOptimisticBook} from '../../../hooks/useShelfActions';
import type {
  Checkpoint,
  ReadingDetail,
} from '../../../services/api/generated/types.gen';
import {getReadingProgress} from '../../../utils/readingProgress';
import PageCountPrompt from '../PageCountPrompt';
import CheckpointForm from './CheckpointForm';

type Props = {
  reading: ReadingDetail;
  checkpoint?: Checkpoint;
  visible: boolean;
  onClose: () => void;
};

const CheckpointSheet = ({reading, checkpoint, visible, onClose}: Props) => {
  const {t} = useTranslation();
  const book = useOptimisticBook(reading.viewerBook);
  const {pageCount} = getReadingProgress(book);

  return (
    <FormSheet
      title={
        checkpoint
          ? t('readings.schedule.editTitle')
          : t('readings.schedule.newTitle')
      }
      visible={visible}
      onClose={onClose}>
      {sheetProps =>
        pageCount === null ? (
          <PageCountPrompt compact book={book} />
        ) : (
          <CheckpointForm
            key={checkpoint?.id}
            {...sheetProps}
            readingId={reading.id}
            checkpoint={checkpoint}
            pageCount={pageCount}
            onDone={onClose}
          />
        )
      }
    </FormSheet>
  );
};

export default CheckpointSheet;
