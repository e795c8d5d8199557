import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import DateTile from '../../../components/ui/DateTile';
import Icon from '../../../components/ui/Icon';
import IconLabel from '../../../components/ui/IconLabel';
import Row from '../../../components/ui/Row';
import Tag from '../../../components/ui/Tag';
import type {Checkpoint} from '../../../services/api/generated/types.gen';
import {formatViewerPage} from '../../../utils/readingProgress';

type Props = {checkpoint: Checkpoint; isNext: boolean; onPress?: () => void};

const CheckpointCard = ({checkpoint, isNext, onPress}: Props) => {
  const {t} = useTranslation();
  const {dueOn, label, viewerPage, reachedCount} = checkpoint;

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <DateTile date={dueOn} />
        <Column flex gap="xs">
          <Row wrap gap="sm">
            <AppText variant="name">{formatViewerPage(viewerPage)}</AppText>
            {viewerPage.isReached && (
              <Tag
                tone="success"
                icon="check"
                label={t('readings.schedule.reached')}
              />
            )}
            {isNext && !viewerPage.isReached && (
              <Tag tone="accent" label={t('readings.schedule.next')} />
            )}
          </Row>
          {label ? <AppText>{label}</AppText> : null}
          {reachedCount ? (
            <IconLabel
              icon="users-round"
              label={t('readings.schedule.reachedCount', {count: reachedCount})}
            />
          ) : null}
        </Column>
        {onPress && <Icon name="pencil" size={18} color="textSecondary" />}
      </Row>
    </Card>
  );
};

export default CheckpointCard;
