import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import Column from '../../../components/ui/Column';
import ConfirmDialog from '../../../components/ui/ConfirmDialog';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useSpoilerReveal} from '../../../hooks/useSpoilerReveal';
import type {ReadingDetail} from '../../../services/api/generated/types.gen';
import {spacing} from '../../../theme/metrics';
import RedactionCard from './RedactionCard';

type Props = {reading: ReadingDetail};

/** Counts the notes beyond the user's page, and reveals or hides them. */
const RedactedNotesCard = ({reading}: Props) => {
  const {t} = useTranslation();
  const dialog = useDisclosure();
  const {isRevealed, setIsRevealed} = useSpoilerReveal(reading.id);

  const handleReveal = () => {
    dialog.close();
    setIsRevealed(true);
  };

  return (
    <Column paddingX="lg" style={styles.container}>
      {isRevealed ? (
        <RedactionCard
          icon="eye"
          title={t('readings.reveal.revealedTitle')}
          message={t('readings.reveal.revealedMessage')}
          action={{
            label: t('readings.reveal.hide'),
            onPress: () => setIsRevealed(false),
          }}
        />
      ) : (
        <RedactionCard
          icon="lock"
          title={t('readings.reveal.count', {count: reading.redactedNoteCount})}
          message={t('readings.reveal.hint')}
          action={{label: t('readings.reveal.action'), onPress: dialog.open}}
        />
      )}
      <ConfirmDialog
        visible={dialog.isOpen}
        destructive={false}
        title={t('readings.reveal.title')}
        message={t('readings.reveal.message')}
        confirmLabel={t('common.show')}
        onConfirm={handleReveal}
        onClose={dialog.close}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  container: {paddingTop: spacing.md},
});

export default RedactedNotesCard;
