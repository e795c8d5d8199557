import {useTranslation} from 'react-i18next';

import {useBlockUser} from '../../hooks/useBlocks';
import type {TargetAuthor} from '../../stores/safetyStore';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';

type Props = {
  alreadyReported: boolean;
  author?: TargetAuthor;
  onClose: () => void;
};

const ReportConfirmation = ({alreadyReported, author, onClose}: Props) => {
  const {t} = useTranslation();
  const block = useBlockUser();
  const result = alreadyReported ? 'repeated' : 'sent';

  return (
    <Column gap="md">
      <EmptyState
        compact
        icon="shield-check"
        tone={alreadyReported ? 'accent' : 'success'}
        title={t(`safety.report.${result}.title`)}
        message={t(`safety.report.${result}.message`)}
      />
      {author && (
        <Card variant="inner" gap="md">
          <AppText variant="secondary" align="center">
            {t('safety.block.offer', {handle: author.handle})}
          </AppText>
          <Button
            variant="destructive"
            icon="ban"
            label={t('safety.block.action')}
            loading={block.isPending}
            onPress={() => block.mutate({user: author}, {onSuccess: onClose})}
          />
        </Card>
      )}
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Column>
  );
};

export default ReportConfirmation;
