import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Club} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import StartReadingSheet from './StartReadingSheet';

type Props = {club: Club};

/** What an admin sees while the club has no current reading. */
const NextBookCard = ({club}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const picker = useDisclosure();

  const openPollEditor = () => {
    // The editor closes onto the chat, where the poll appears.
    navigation.navigate('ClubDetail', {clubId: club.id, tab: 'chat'});
    navigation.navigate('PollEditor', {clubId: club.id});
  };

  return (
    <Card gap="xs">
      <AppText variant="name">{t('readings.start.title')}</AppText>
      <Row wrap style={styles.actions}>
        <Button
          size="small"
          variant="tonal"
          icon="vote"
          label={t('polls.start')}
          onPress={openPollEditor}
        />
        <Button
          size="small"
          variant="secondary"
          icon="book-open"
          label={t('readings.start.chooseBook')}
          onPress={picker.open}
        />
      </Row>
      <StartReadingSheet
        club={club}
        visible={picker.isOpen}
        onClose={picker.close}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: {columnGap: spacing.sm},
});

export default NextBookCard;
