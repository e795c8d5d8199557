import {useTranslation} from 'react-i18next';

import type {Club} from '../../services/api/generated/types.gen';
import BookPickerSheet from '../books/BookPickerSheet';
import ConfirmDialog from '../ui/ConfirmDialog';
import {useStartReadingPrompt} from './useStartReadingPrompt';

type Props = {club: Club; visible: boolean; onClose: () => void};

/** Lets an admin choose the club's next book without a poll. */
const StartReadingSheet = ({club, ...sheetProps}: Props) => {
  const {t} = useTranslation();
  const {requestStart, dialogProps} = useStartReadingPrompt(club);

  return (
    <>
      <BookPickerSheet
        {...sheetProps}
        title={t('readings.start.title')}
        onSelect={requestStart}
      />
      <ConfirmDialog {...dialogProps} />
    </>
  );
};

export default StartReadingSheet;
