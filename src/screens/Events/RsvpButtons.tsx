import {useTranslation} from 'react-i18next';

import Button, {type ButtonVariant} from '../../components/ui/Button';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import Row from '../../components/ui/Row';
import {useJoinWaitlist, useSetRsvp} from '../../hooks/useEvents';
import {hasErrorCode} from '../../services/api/ApiError';
import type {
  ClubEvent,
  RsvpAnswer,
} from '../../services/api/generated/types.gen';

const ANSWERS = ['going', 'not_going'] as const;

const getAnswerVariant = (
  answer: RsvpAnswer,
  selectedAnswer: RsvpAnswer | null,
): ButtonVariant => {
  if (answer === selectedAnswer) {
    return 'primary';
  }
  return answer === 'going' && !selectedAnswer ? 'tonal' : 'secondary';
};

type Props = {event: ClubEvent};

const RsvpButtons = ({event}: Props) => {
  const {t} = useTranslation();
  const setRsvp = useSetRsvp(event.id);
  const joinWaitlist = useJoinWaitlist(event.id);

  return (
    <Row wrap gap="sm">
      {ANSWERS.map(answer => (
        <Button
          key={answer}
          label={t(`events.rsvp.${answer}`)}
          accessibilityLabel={
            answer === event.answer
              ? t('events.rsvp.ownAnswer', {answer: t(`events.rsvp.${answer}`)})
              : undefined
          }
          variant={getAnswerVariant(answer, event.answer)}
          icon={answer === event.answer ? 'check' : undefined}
          loading={setRsvp.isPending && setRsvp.variables === answer}
          disabled={setRsvp.isPending && setRsvp.variables !== answer}
          onPress={() => setRsvp.mutate(answer)}
          grow
        />
      ))}
      <ConfirmDialog
        visible={hasErrorCode(setRsvp.error, 'event_full')}
        destructive={false}
        title={t('events.errors.event_full')}
        message={t('events.rsvp.waitlistOffer')}
        confirmLabel={t('events.rsvp.joinWaitlist')}
        loading={joinWaitlist.isPending}
        onConfirm={() =>
          joinWaitlist.mutate(undefined, {onSettled: setRsvp.reset})
        }
        onClose={setRsvp.reset}
      />
    </Row>
  );
};

export default RsvpButtons;
