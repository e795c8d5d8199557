"""Live events. PostgreSQL names the recipients of each one, so no socket room grants access.

Only connected users are selected. For a stored change that happens after the commit, so a user
who connects too late to be selected finds the change when loading the chat.
"""

from uuid import UUID

from sqlalchemy import Uuid, bindparam

from derkenar.access.chat import CHANNEL_ID, ChannelAccess, select_connected_recipient_ids
from derkenar.access.users import is_not_blocked, require_social_write_access
from derkenar.database import run_after_commit
from derkenar.extensions import db
from derkenar.integrations.realtime import emit_to_sessions, send_to_sessions
from derkenar.models.chat import Message
from derkenar.models.session import UserSession
from derkenar.queries.chat.channels import get_channel_name
from derkenar.schemas.chat import MessageChangedSchema, MessageSchema, TypingSchema
from derkenar.schemas.summaries import UserSummarySchema
from derkenar.services.realtime import SESSION_IDS

SENDER_ID = bindparam("sender_id", type_=Uuid())
QUOTED_SENDER_ID = bindparam("quoted_sender_id", type_=Uuid())

SESSIONS = SESSION_IDS.where(
    UserSession.user_id.in_(select_connected_recipient_ids(CHANNEL_ID, SENDER_ID))
)
OTHER_USERS_SESSIONS = SESSIONS.where(UserSession.user_id != SENDER_ID)
SESSIONS_WITH_QUOTE_VISIBILITY = SESSIONS.add_columns(
    is_not_blocked(UserSession.user_id, QUOTED_SENDER_ID)
)


def emit_new_message(channel_id: UUID, message: MessageSchema) -> None:
    run_after_commit(lambda: send_new_message(channel_id, message))


def send_new_message(channel_id: UUID, message: MessageSchema) -> None:
    """Costs one statement and one event, and a second event if a block hides the quote."""
    parameters = {
        "channel_id": channel_id,
        "sender_id": message.sender_id,
        "quoted_sender_id": message.reply_to and message.reply_to.sender.id,
    }
    sessions = db.session.execute(SESSIONS_WITH_QUOTE_VISIBILITY, parameters).all()
    with_quote = [session_id for session_id, sees_quote in sessions if sees_quote]
    without_quote = [session_id for session_id, sees_quote in sessions if not sees_quote]
    send_to_sessions(with_quote, "message:new", message)
    send_to_sessions(without_quote, "message:new", message.model_copy(update={"reply_to": None}))


def emit_message_change(message: Message, *, affects_unread_count: bool = True) -> None:
    """Make open chats reload `message`. Deleting, removing and restoring affect unread counts."""
    change = MessageChangedSchema(
        channel=get_channel_name(message.channel_id),
        message_id=message.id,
        affects_unread_count=affects_unread_count,
    )
    run_after_commit(lambda: send_message_change(message, change))


def send_message_change(message: Message, change: MessageChangedSchema) -> None:
    session_ids = db.session.scalars(
        SESSIONS, {"channel_id": message.channel_id, "sender_id": message.sender_id}
    ).all()
    send_to_sessions(session_ids, "message:changed", change)


def emit_typing(access: ChannelAccess, *, is_typing: bool) -> None:
    require_social_write_access(access.actor)
    session_ids = db.session.scalars(
        OTHER_USERS_SESSIONS, {"channel_id": access.channel.id, "sender_id": access.actor.id}
    ).all()
    user = UserSummarySchema.model_validate(access.actor)
    typing = TypingSchema(channel=access.channel_name, user=user, is_typing=is_typing)
    emit_to_sessions(session_ids, "typing", typing)
