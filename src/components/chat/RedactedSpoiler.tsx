import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../theme/metrics';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

type Props = {
  page: number | string | null;
  opensAtPage: boolean;
  onReveal: () => void;
};

const RedactedSpoiler = ({page, opensAtPage, onReveal}: Props) => {
  const {t} = useTranslation();

  return (
    <Card variant="inner" onPress={onReveal} style={styles.card}>
      <Icon name="eye-off" color="accent" />
      <Column flex>
        <AppText variant="secondaryStrong">
          {page
            ? t('chat.spoiler.aboutPage', {page})
            : t('posts.spoiler.title')}
        </AppText>
        <Row wrap justify="space-between" style={styles.hint}>
          <AppText variant="secondary" color="textSecondary">
            {opensAtPage
              ? t('readings.reveal.opensAtPage')
              : t('posts.spoiler.hint')}
          </AppText>
          <AppText variant="secondaryStrong" color="accent">
            {t('common.show')}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    marginVertical: spacing.xs,
  },
  hint: {columnGap: spacing.sm},
});

export default RedactedSpoiler;
