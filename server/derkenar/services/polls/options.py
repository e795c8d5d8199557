from uuid import UUID

from sqlalchemy import exists, select

from derkenar.access.books import lock_visible_book
from derkenar.access.polls import lock_open_poll
from derkenar.database import insert_row
from derkenar.errors.common import ForbiddenError, InvalidInputError
from derkenar.errors.polls import (
    NominationHasVotesError,
    NominationLimitReachedError,
    PollFullError,
)
from derkenar.extensions import db
from derkenar.models.poll import Poll, PollKind, PollOption, PollVote
from derkenar.models.user import User
from derkenar.schemas.polls import MAX_OPTION_COUNT, PollOptionRequest
from derkenar.services.chat.delivery import emit_message_change
from derkenar.utils.clock import get_current_time

MAX_NOMINATIONS_PER_MEMBER = 3


def build_option(actor: User, poll: Poll, request: PollOptionRequest) -> PollOption:
    if poll.kind == PollKind.BOOK:
        if request.book_id is None or request.starts_at:
            raise InvalidInputError(fields={"options": "A book poll's option has only bookId"})
        return PollOption(poll_id=poll.id, book_id=lock_visible_book(actor, request.book_id).id)

    if request.starts_at is None or request.book_id:
        raise InvalidInputError(fields={"options": "A date poll's option has only startsAt"})
    if request.starts_at <= get_current_time():
        raise InvalidInputError(fields={"options": "startsAt must be in the future"})
    return PollOption(poll_id=poll.id, starts_at=request.starts_at)


def is_duplicate(option: PollOption, options: list[PollOption]) -> bool:
    values = [(other.book_id, other.starts_at) for other in options]
    return (option.book_id, option.starts_at) in values


def insert_option(option: PollOption, previous_options: list[PollOption]) -> PollOption:
    option.position = max((other.position + 1 for other in previous_options), default=0)
    return insert_row(option)


def list_options(poll: Poll) -> list[PollOption]:
    return list(db.session.scalars(select(PollOption).filter_by(poll_id=poll.id)))


def nominate_option(actor: User, poll_id: UUID, request: PollOptionRequest) -> None:
    """Nominating an option that the poll already has changes nothing."""
    access = lock_open_poll(actor, poll_id)
    if not access.poll.allows_nominations:
        raise ForbiddenError("The poll does not allow nominations")
    option, options = build_option(actor, access.poll, request), list_options(access.poll)
    if is_duplicate(option, options):
        return
    if len(options) >= MAX_OPTION_COUNT:
        raise PollFullError
    nomination_count = sum(other.nominator_id == actor.id for other in options)
    if nomination_count >= MAX_NOMINATIONS_PER_MEMBER and not access.channel_access.can_moderate:
        raise NominationLimitReachedError

    option.nominator_id = actor.id
    insert_option(option, options)
    emit_message_change(access.message, affects_unread_count=False)


def withdraw_nomination(actor: User, poll_id: UUID, option_id: UUID) -> None:
    access = lock_open_poll(actor, poll_id)
    option = db.session.scalar(select(PollOption).filter_by(id=option_id, poll_id=poll_id))
    if option is None:
        return
    if option.nominator_id != actor.id:
        raise ForbiddenError("Only its nominator can withdraw an option")
    if db.session.scalar(select(exists().where(PollVote.option_id == option.id))):
        raise NominationHasVotesError
    db.session.delete(option)
    emit_message_change(access.message, affects_unread_count=False)
