import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Icon from '../../components/ui/Icon';
import IconLabel from '../../components/ui/IconLabel';
import Row from '../../components/ui/Row';
import type {Notification} from '../../services/api/generated/types.gen';
import {openLinkPath} from '../../stores/linkStore';
import {formatDate, formatShortAge} from '../../utils/dates';
import NotificationAvatar from './NotificationAvatar';

type Props = {notification: Notification; isNew: boolean};

const NotificationRow = ({notification, isNew}: Props) => {
  const {t} = useTranslation();
  const {actor, text, preview, isSpoiler, occursAt, createdAt} = notification;
  // Club news has an actor too, whom its text does not name.
  const namedActor = actor && text.startsWith(actor.displayName) ? actor : null;
  const actorName = namedActor?.displayName ?? '';

  return (
    <Card onPress={() => openLinkPath(notification.link)}>
      <Row gap="md" align="flex-start">
        <NotificationAvatar actor={namedActor} kind={notification.kind} />
        <Column flex gap="xs" style={styles.content}>
          <AppText>
            <AppText variant="bodyStrong">{actorName}</AppText>
            {text.slice(actorName.length)}
          </AppText>
          {preview ? (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={actor ? 2 : undefined}>
              {preview}
            </AppText>
          ) : null}
          {isSpoiler && (
            <IconLabel icon="eye-off" label={t('posts.spoiler.title')} />
          )}
          {occursAt ? (
            <IconLabel
              icon="calendar"
              label={formatDate(occursAt, 'dateTime')}
            />
          ) : null}
          <AppText variant="caption" color={isNew ? 'accent' : 'textSecondary'}>
            {formatShortAge(createdAt)}
          </AppText>
        </Column>

        {isNew && (
          <Column
            accessible
            role="img"
            aria-label={t('notifications.new')}
            paddingY="xs">
            <Icon filled name="circle" size={10} color="accent" />
          </Column>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {alignSelf: 'center'},
});

export default NotificationRow;
