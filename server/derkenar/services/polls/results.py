"""Closes polls and stores their winners, so that a vote deleted later changes no result."""

from uuid import UUID

from derkenar.access.chat import require_channel_moderator
from derkenar.access.clubs import select_member_ids
from derkenar.access.lookup import get_row
from derkenar.access.polls import lock_visible_poll
from derkenar.database import claim_row, commit_transaction, update_row
from derkenar.errors.polls import PollNotTiedError
from derkenar.extensions import db
from derkenar.models.chat import Message
from derkenar.models.notification import NotificationKind
from derkenar.models.poll import Poll, PollOption
from derkenar.models.user import User
from derkenar.queries.polls import get_poll
from derkenar.services.chat.delivery import emit_message_change
from derkenar.services.clubs.changes import emit_club_change
from derkenar.services.polls.notifications import notify_about_poll
from derkenar.utils.clock import get_current_time


def close_poll(actor: User, poll_id: UUID) -> None:
    access = lock_visible_poll(actor, poll_id)
    require_channel_moderator(access.channel_access)
    if access.poll.is_result_pending:
        update_row(access.poll, {"closes_at": min(access.poll.closes_at, get_current_time())})
        publish_result(access.poll, access.message, actor)


def break_tie(actor: User, poll_id: UUID, option_id: UUID) -> None:
    access = lock_visible_poll(actor, poll_id)
    require_channel_moderator(access.channel_access)
    result = get_poll(actor, poll_id)
    if option_id == result.find_winner_id():
        return
    if option_id not in result.list_tied_ids():
        raise PollNotTiedError
    store_winner(option_id)
    publish_result(access.poll, access.message, actor)


def publish_due_results() -> None:
    while poll := claim_due_poll():
        publish_result(poll, get_row(Message, Message.poll_id == poll.id), actor=None)
        commit_transaction()


def claim_due_poll() -> Poll | None:
    is_due = Poll.closes_at <= get_current_time()
    return claim_row(Poll, Poll.is_result_pending, is_due, order_by=Poll.closes_at)


def publish_result(poll: Poll, message: Message, actor: User | None) -> None:
    update_row(poll, {"is_result_pending": False})
    result = get_poll(actor, poll.id)
    if winner_id := result.find_winner_id():
        store_winner(winner_id)
        notify_about_poll(poll, message, NotificationKind.POLL_CLOSED, actor)
    elif result.list_tied_ids():
        notify_about_poll(poll, message, NotificationKind.POLL_TIED, actor)
    emit_message_change(message, affects_unread_count=False)
    emit_club_change(select_member_ids(poll.club_id), poll.club_id)


def store_winner(option_id: UUID) -> None:
    update_row(db.session.get_one(PollOption, option_id), {"is_winner": True})
