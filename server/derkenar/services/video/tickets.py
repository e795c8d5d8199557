import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.lookup import get_row
from derkenar.access.video import get_call_access, get_video_membership, require_admission
from derkenar.database import insert_row
from derkenar.errors.video import CallEndedError, VideoTicketInvalidError
from derkenar.extensions import db
from derkenar.models.event import Event
from derkenar.models.user import User
from derkenar.models.video import Call, VideoTicket
from derkenar.queries.video import find_club_call
from derkenar.schemas.video import VideoTicketSchema
from derkenar.utils.clock import get_current_time
from derkenar.utils.video_urls import build_room_url

TICKET_LIFETIME = timedelta(seconds=60)


def create_event_ticket(actor: User, session_id: UUID, event_id: UUID) -> VideoTicketSchema:
    """The event's call is created with its first ticket; a refusal rolls that back."""
    event = get_row(Event, Event.id == event_id)
    db.session.execute(
        insert(Call).values(club_id=event.club_id, event_id=event.id).on_conflict_do_nothing()
    )
    return create_ticket(actor, session_id, get_row(Call, Call.event_id == event.id))


def create_club_ticket(actor: User, session_id: UUID, club_id: UUID) -> VideoTicketSchema:
    call = find_club_call(club_id)
    if call is None:
        # Only members may learn whether the club has a call.
        get_video_membership(actor, club_id)
        raise CallEndedError
    return create_ticket(actor, session_id, call)


def create_ticket(actor: User, session_id: UUID, call: Call) -> VideoTicketSchema:
    require_admission(get_call_access(actor, call))
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + TICKET_LIFETIME
    insert_row(
        VideoTicket(
            token_hash=hash_token(token),
            session_id=session_id,
            call_id=call.id,
            expires_at=expires_at,
        )
    )
    room_url = build_room_url(call.event_id or call.id)
    return VideoTicketSchema(room_url=room_url, ticket=token, expires_at=expires_at)


def redeem_ticket(token: object) -> VideoTicket:
    if not isinstance(token, str) or not token.isascii():
        raise VideoTicketInvalidError
    ticket = db.session.scalar(
        delete(VideoTicket)
        .where(
            VideoTicket.token_hash == hash_token(token),
            VideoTicket.expires_at > get_current_time(),
        )
        .returning(VideoTicket)
    )
    if ticket is None:
        raise VideoTicketInvalidError
    return ticket


def delete_expired_tickets() -> None:
    db.session.execute(delete(VideoTicket).where(VideoTicket.expires_at <= get_current_time()))


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
