import type {MutationStatus} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {layout} from '../../theme/metrics';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Spinner from '../ui/Spinner';

type Props = {status: MutationStatus; onRetry: () => void};

/** Has one height in every state, so that the messages below it never move. */
const OlderMessagesStatus = ({status, onRetry}: Props) => {
  const {t} = useTranslation();

  return (
    <Row justify="center" paddingX="md" style={styles.row}>
      {status === 'pending' && <Spinner />}
      {status === 'error' && (
        <>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {t('common.states.pageFailed')}
          </AppText>
          <Button
            variant="text"
            size="small"
            label={t('common.retry')}
            onPress={onRetry}
          />
        </>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {height: layout.touchTarget},
});

export default OlderMessagesStatus;
