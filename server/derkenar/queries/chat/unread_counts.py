from datetime import datetime

from sqlalchemy import ScalarSelect, SQLColumnExpression, and_, func, select
from sqlalchemy.orm import aliased

from derkenar.access.chat import is_message_readable
from derkenar.access.viewer import VIEWER_ID, IdColumn
from derkenar.models.chat import ChannelUserState, ChatChannel, Message
from derkenar.models.club import Club, Membership, MembershipState

# Counting only a channel's latest messages bounds the cost. Badges stop at 99.
UNREAD_WINDOW_SIZE = 150


def select_unread_count(
    channel_id: IdColumn, joined_at: SQLColumnExpression[datetime | None] | None = None
) -> ScalarSelect[int]:
    """Count other users' messages after the viewer's read marker and after `joined_at`."""
    channel, state, message = aliased(ChatChannel), aliased(ChannelUserState), aliased(Message)
    window_start = (
        select(func.greatest(state.last_read_sequence, channel.last_sequence - UNREAD_WINDOW_SIZE))
        .select_from(channel)
        .outerjoin(state, and_(state.channel_id == channel.id, state.user_id == VIEWER_ID))
        .where(channel.id == channel_id)
        .correlate_except(channel, state)
        .scalar_subquery()
    )
    count = select(func.count()).where(
        message.channel_id == channel_id,
        message.sequence > window_start,
        message.sender_id != VIEWER_ID,
        is_message_readable(message),
    )
    if joined_at is not None:
        count = count.where(message.created_at >= joined_at)
    return count.correlate_except(message).scalar_subquery()


def select_club_unread_count(club: type[Club] = Club) -> ScalarSelect[int]:
    """0 unless the viewer is an active member."""
    membership = aliased(Membership)
    joined_at = select(membership.joined_at).where(
        membership.club_id == club.id,
        membership.user_id == VIEWER_ID,
        membership.state == MembershipState.ACTIVE,
    )
    return select_unread_count(
        club.chat_channel_id, joined_at.correlate_except(membership).scalar_subquery()
    )
