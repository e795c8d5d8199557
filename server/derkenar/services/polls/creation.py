from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from derkenar.access.books import lock_visible_books
from derkenar.access.chat import get_channel_access
from derkenar.access.clubs import lock_administered_club, select_member_ids
from derkenar.access.lookup import get_row
from derkenar.database import insert_row
from derkenar.errors.common import InvalidInputError
from derkenar.extensions import db
from derkenar.models.chat import Message, MessageKind
from derkenar.models.notification import NotificationKind
from derkenar.models.poll import Poll, PollOption
from derkenar.models.user import User
from derkenar.schemas.polls import CreatePollRequest
from derkenar.services.chat.sending import publish_message
from derkenar.services.clubs.changes import emit_club_change
from derkenar.services.moderation.targets.message import check_message_terms
from derkenar.services.polls.notifications import notify_about_poll
from derkenar.services.polls.options import build_option, insert_option, is_duplicate
from derkenar.utils.clock import get_current_time

MAX_POLL_DURATION = timedelta(days=90)


def create_poll(
    actor: User, club_id: UUID, request: CreatePollRequest, idempotency_key: str | None = None
) -> Poll:
    """Post a poll in the club's chat. A repeated `idempotency_key` returns the first poll."""
    club = lock_administered_club(actor, club_id)
    access = get_channel_access(actor, club.chat_channel_id, lock=True)
    identity = {
        "sender_id": actor.id,
        "channel_id": club.chat_channel_id,
        "client_message_id": idempotency_key or str(uuid4()),
    }
    if sent_message := db.session.scalar(select(Message).filter_by(**identity)):
        return get_row(Poll, Poll.id == sent_message.poll_id)

    poll = insert_poll(actor, club.id, request)
    message = Message(kind=MessageKind.POLL, text=request.question, poll_id=poll.id, **identity)
    publish_message(access, message)
    notify_about_poll(poll, message, NotificationKind.POLL_OPENED, actor)
    emit_club_change(select_member_ids(poll.club_id), poll.club_id)
    check_message_terms(message)
    return poll


def insert_poll(actor: User, club_id: UUID, request: CreatePollRequest) -> Poll:
    if not timedelta() < request.closes_at - get_current_time() <= MAX_POLL_DURATION:
        message = f"Must be within the next {MAX_POLL_DURATION.days} days"
        raise InvalidInputError(fields={"closesAt": message})

    # Takes the locks of `build_option` in id order, so that two polls cannot deadlock.
    lock_visible_books(actor, *(option.book_id for option in request.options if option.book_id))
    poll = insert_row(Poll(club_id=club_id, **request.model_dump(exclude={"question", "options"})))
    options: list[PollOption] = []
    for option_request in request.options:
        option = build_option(actor, poll, option_request)
        if is_duplicate(option, options):
            raise InvalidInputError(fields={"options": "Must not contain an option twice"})
        options.append(insert_option(option, options))
    return poll
