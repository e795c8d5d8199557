from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from derkenar.access.clubs import get_visible_club, require_club_member
from derkenar.access.users import require_social_write_access
from derkenar.errors.common import ForbiddenError
from derkenar.errors.video import (
    CallEndedError,
    CallJoinedElsewhereError,
    CallNotJoinedError,
    RemovedFromCallError,
    VideoClosedError,
    VideoNotOpenError,
    VideoRsvpRequiredError,
)
from derkenar.extensions import db
from derkenar.models.club import Club, Membership, MembershipRole
from derkenar.models.event import Event, EventState, Rsvp, RsvpAnswer
from derkenar.models.user import User
from derkenar.models.video import Call, CallParticipant
from derkenar.utils.clock import get_current_time

JOIN_LEAD_TIME = timedelta(minutes=15)
REJOIN_GRACE_PERIOD = timedelta(minutes=5)


@dataclass(frozen=True)
class CallAccess:
    """A call, loaded for an active member of its club who may use video."""

    actor: User
    is_admin: bool
    club: Club
    event: Event | None
    call: Call

    @property
    def title(self) -> str:
        return self.event.title if self.event else self.club.name


def get_video_membership(actor: User, club_id: UUID) -> tuple[Club, Membership]:
    require_social_write_access(actor)
    club = get_visible_club(actor, club_id)
    return club, require_club_member(actor, club)


def get_call_access(actor: User, call: Call) -> CallAccess:
    club, membership = get_video_membership(actor, call.club_id)
    event = db.session.get(Event, call.event_id) if call.event_id else None
    if event and (event.state != EventState.SCHEDULED or not event.is_online):
        raise VideoClosedError
    return CallAccess(actor, membership.role != MembershipRole.MEMBER, club, event, call)


def require_call_admin(access: CallAccess) -> None:
    if not access.is_admin:
        raise ForbiddenError("Moderating a call requires the club's admin or owner role")


def find_participant(call: Call, user_id: UUID) -> CallParticipant | None:
    return db.session.get(CallParticipant, (call.id, user_id), populate_existing=True)


def require_admission(access: CallAccess) -> None:
    """Check that the actor may enter the call now. An admin may reopen an event's ended call."""
    participant = find_participant(access.call, access.actor.id)
    if participant and participant.is_removed:
        raise RemovedFromCallError
    if access.event:
        require_join_window(access.event, None if access.call.ended_at else participant)
        if not access.is_admin:
            require_rsvp(access.actor, access.event)
    if access.call.ended_at and not (access.event and access.is_admin):
        raise CallEndedError


def require_join_window(event: Event, participant: CallParticipant | None) -> None:
    now = get_current_time()
    is_returning = participant and now - participant.last_seen_at < REJOIN_GRACE_PERIOD
    if now < event.starts_at - JOIN_LEAD_TIME:
        raise VideoNotOpenError
    if now >= event.ends_at and not is_returning:
        raise VideoClosedError


def require_rsvp(actor: User, event: Event) -> None:
    if event.capacity is None:
        return
    rsvp = db.session.get(Rsvp, (event.id, actor.id))
    if rsvp is None or rsvp.answer != RsvpAnswer.GOING:
        raise VideoRsvpRequiredError


def get_joined_participant(access: CallAccess, socket_id: str) -> CallParticipant:
    """Return the actor's row, or raise the reason why `socket_id` is not in the call."""
    participant = find_participant(access.call, access.actor.id)
    if participant and participant.is_removed:
        raise RemovedFromCallError
    if access.call.ended_at:
        raise CallEndedError
    if participant is None or participant.socket_id is None:
        raise CallNotJoinedError
    if participant.socket_id != socket_id:
        raise CallJoinedElsewhereError
    return participant
