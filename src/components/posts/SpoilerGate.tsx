import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {useSpoilerReveal} from '../../hooks/useSpoilerReveal';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';

type Props = PropsWithChildren<{postId: string; isSpoiler: boolean}>;

/** Renders a spoiler's children only after a tap, which reveals the post on every screen. */
const SpoilerGate = ({postId, isSpoiler, children}: Props) => {
  const {t} = useTranslation();
  const {isRevealed, setIsRevealed} = useSpoilerReveal(postId);

  if (!isSpoiler || isRevealed) {
    return children;
  }

  return (
    <Card variant="inner" onPress={() => setIsRevealed(true)}>
      <Row gap="md">
        <IconTile icon="eye-off" tone="warning" />
        <Column flex>
          <AppText variant="bodyStrong">{t('posts.spoiler.title')}</AppText>
          <AppText variant="secondaryStrong" color="accent">
            {t('posts.spoiler.hint')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
};

export default SpoilerGate;
