from dataclasses import dataclass
from uuid import UUID

from derkenar.access.chat import ChannelAccess, get_channel_access, get_readable_message
from derkenar.access.lookup import get_row
from derkenar.access.users import require_social_write_access
from derkenar.database import lock_row
from derkenar.errors.polls import PollClosedError
from derkenar.models.chat import Message
from derkenar.models.poll import Poll
from derkenar.models.user import User
from derkenar.utils.clock import get_current_time


@dataclass(frozen=True)
class PollAccess:
    channel_access: ChannelAccess
    message: Message
    poll: Poll


def lock_visible_poll(actor: User, poll_id: UUID) -> PollAccess:
    """Lock the channel and then the poll, for a write by a member who can read its message."""
    require_social_write_access(actor)
    message = get_row(Message, Message.poll_id == poll_id)
    channel_access = get_channel_access(actor, message.channel_id, lock=True)
    get_readable_message(channel_access, message.id)
    poll = get_row(Poll, Poll.id == poll_id)
    lock_row(poll)
    return PollAccess(channel_access, message, poll)


def lock_open_poll(actor: User, poll_id: UUID) -> PollAccess:
    access = lock_visible_poll(actor, poll_id)
    if access.poll.closes_at <= get_current_time():
        raise PollClosedError
    return access
