"""A user's own state in a channel. Each change reaches all of the user's devices."""

from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.chat import ChannelAccess, get_channel_access
from derkenar.extensions import db
from derkenar.models.chat import ChannelUserState
from derkenar.models.user import User
from derkenar.queries.chat.channels import get_channel_status
from derkenar.schemas.chat import ChannelStatusSchema
from derkenar.services.realtime import emit_to_users

INSERT_STATE = insert(ChannelUserState)
STATE_KEY = [ChannelUserState.channel_id, ChannelUserState.user_id]
ADVANCE_READ_MARKER = INSERT_STATE.on_conflict_do_update(
    index_elements=STATE_KEY,
    set_={
        "last_read_sequence": func.greatest(
            ChannelUserState.last_read_sequence, INSERT_STATE.excluded.last_read_sequence
        )
    },
)
SET_MUTED = INSERT_STATE.on_conflict_do_update(
    index_elements=STATE_KEY, set_={"is_muted": INSERT_STATE.excluded.is_muted}
)


def mark_read(access: ChannelAccess, sequence: int) -> ChannelStatusSchema:
    """The marker only advances, and never beyond the channel's last message."""
    values = {
        "channel_id": access.channel.id,
        "user_id": access.actor.id,
        "last_read_sequence": min(sequence, access.channel.last_sequence),
    }
    db.session.execute(ADVANCE_READ_MARKER, values)
    return emit_channel_status(access)


def set_muted(actor: User, channel_id: UUID, *, is_muted: bool) -> ChannelStatusSchema:
    access = get_channel_access(actor, channel_id)
    db.session.execute(
        SET_MUTED, {"channel_id": channel_id, "user_id": actor.id, "is_muted": is_muted}
    )
    return emit_channel_status(access)


def emit_channel_status(access: ChannelAccess) -> ChannelStatusSchema:
    status = get_channel_status(access)
    emit_to_users([access.actor.id], "channel:status", status)
    return status
