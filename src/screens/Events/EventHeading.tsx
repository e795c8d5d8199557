import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import BookCard from '../../components/books/BookCard';
import BookCover from '../../components/books/BookCover';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Tag from '../../components/ui/Tag';
import Touchable from '../../components/ui/Touchable';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {layout, spacing} from '../../theme/metrics';
import {hasEventEnded, isEventInProgress} from '../../utils/events';
import {EVENT_KIND_ICONS} from './eventKinds';

/** In characters at the default text size. A longer title takes the whole width. */
const MAX_SHORT_TITLE_LENGTH = 36;

type Props = {event: ClubEvent};

const EventNotice = ({event}: Props) => {
  const {t} = useTranslation();

  if (event.state === 'cancelled') {
    return (
      <Banner
        rounded
        tone="error"
        icon="calendar-x"
        title={t('events.errors.event_cancelled')}
      />
    );
  }
  if (isEventInProgress(event)) {
    return (
      <Banner
        rounded
        tone="success"
        icon="clock"
        title={t('events.inProgress')}
      />
    );
  }
  return (
    hasEventEnded(event) && (
      <Banner
        rounded
        tone="neutral"
        icon="history"
        title={t('events.errors.event_ended')}
      />
    )
  );
};

const EventHeading = ({event}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {club, book, kind} = event;
  const {fontScale} = useWindowDimensions();
  const isTitleLong = event.title.length * fontScale > MAX_SHORT_TITLE_LENGTH;

  return (
    <>
      <EventNotice event={event} />
      <Row gap="lg" align="flex-start">
        <Column flex gap="sm">
          <Tag
            tone="accent"
            icon={EVENT_KIND_ICONS[kind]}
            label={t(`events.kinds.${kind}`)}
          />
          <AppText
            role="heading"
            variant={isTitleLong ? 'title' : 'titleLarge'}>
            {event.title}
          </AppText>
          {club && (
            <Touchable
              role="link"
              onPress={() =>
                navigation.navigate(
                  'ClubDetail',
                  {clubId: club.id},
                  {pop: true},
                )
              }
              style={styles.clubLink}>
              <AppText variant="bodyStrong" color="accent">
                {club.name}
              </AppText>
            </Touchable>
          )}
        </Column>
        {book && !isTitleLong && (
          <Touchable
            aria-label={book.title}
            onPress={() =>
              navigation.navigate('BookDetail', {bookId: book.id})
            }>
            <BookCover book={book} width={92} />
          </Touchable>
        )}
      </Row>
      {book && isTitleLong && <BookCard book={book} />}
    </>
  );
};

const styles = StyleSheet.create({
  clubLink: {
    minHeight: layout.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
    justifyContent: 'center',
  },
});

export default EventHeading;
