from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from derkenar.access.chat import ChannelAccess, get_channel_access, get_readable_message
from derkenar.access.lookup import get_selected_row
from derkenar.access.users import require_social_write_access
from derkenar.database import add_row_lock
from derkenar.errors.polls import PollClosedError
from derkenar.models.chat import Message
from derkenar.models.poll import Poll
from derkenar.models.user import User
from derkenar.utils.clock import get_current_time

POLL_MESSAGE = select(Message).where(Message.poll_id == bindparam("poll_id"))
LOCKED_POLL = add_row_lock(select(Poll).where(Poll.id == bindparam("poll_id")), Poll)


@dataclass(frozen=True)
class PollAccess:
    channel_access: ChannelAccess
    message: Message
    poll: Poll


def lock_visible_poll(actor: User, poll_id: UUID) -> PollAccess:
    """Lock the channel and then the poll, for a write by a member who can read its message."""
    require_social_write_access(actor)
    message = get_selected_row(POLL_MESSAGE, poll_id=poll_id)
    channel_access = get_channel_access(actor, message.channel_id, lock=True)
    get_readable_message(channel_access, message.id)
    poll = get_selected_row(LOCKED_POLL, poll_id=poll_id)
    return PollAccess(channel_access, message, poll)


def lock_open_poll(actor: User, poll_id: UUID) -> PollAccess:
    access = lock_visible_poll(actor, poll_id)
    if access.poll.closes_at <= get_current_time():
        raise PollClosedError
    return access
