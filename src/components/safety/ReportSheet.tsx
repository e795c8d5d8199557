import {useTranslation} from 'react-i18next';

import type {DirtySignalProps} from '../../hooks/useDirtySignal';
import {useCreateReport} from '../../hooks/useReports';
import type {ReportTarget} from '../../stores/safetyStore';
import FormSheet from '../ui/form/FormSheet';
import ReportConfirmation from './ReportConfirmation';
import ReportForm from './ReportForm';

type StepsProps = DirtySignalProps & {
  target: ReportTarget;
  onClose: () => void;
};

const ReportSteps = ({target, onClose, onDirtyChange}: StepsProps) => {
  const {author, ...targetFields} = target;
  const creation = useCreateReport();

  return creation.data ? (
    <ReportConfirmation
      alreadyReported={creation.data.alreadyReported}
      author={author}
      onClose={onClose}
    />
  ) : (
    <ReportForm
      targetType={target.targetType}
      error={creation.error}
      isSubmitting={creation.isPending}
      onSubmit={values => creation.mutate({...targetFields, ...values})}
      onDirtyChange={onDirtyChange}
    />
  );
};

type Props = {target: ReportTarget | null; onClose: () => void};

const ReportSheet = ({target, onClose}: Props) => {
  const {t} = useTranslation();

  return (
    <FormSheet
      visible={target !== null}
      title={t('safety.report.title')}
      onClose={onClose}>
      {childProps =>
        target && (
          <ReportSteps
            {...childProps}
            key={target.targetId}
            target={target}
            onClose={onClose}
          />
        )
      }
    </FormSheet>
  );
};

export default ReportSheet;
