from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Uuid,
    and_,
    bindparam,
    exists,
    func,
    or_,
    select,
    union_all,
)

from derkenar.access.clubs import is_club_active, is_own_membership
from derkenar.access.lookup import get_row, get_selected_row
from derkenar.access.users import is_not_blocked
from derkenar.access.viewer import VIEWER_ID, IdValue
from derkenar.database import add_row_lock
from derkenar.errors.clubs import MembersOnlyError
from derkenar.errors.common import ForbiddenError, NotFoundError
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.chat import ChatChannel, Conversation, ConversationParticipant, Message
from derkenar.models.club import Club, Membership, MembershipRole, MembershipState
from derkenar.models.socket_connection import SocketConnection
from derkenar.models.user import User

CLUB_CHANNEL_PREFIX = "club:"
CONVERSATION_CHANNEL_PREFIX = "dm:"

CHANNEL_ID = bindparam("channel_id", type_=Uuid())


@dataclass(frozen=True)
class ChannelAccess:
    """Proof that `actor` may read `channel`, which belongs to a club or to a conversation."""

    actor: User
    channel: ChatChannel
    club_id: UUID | None
    club_name: str | None
    club_role: MembershipRole | None
    conversation_id: UUID | None
    peer_id: UUID | None
    cleared_sequence: int

    @property
    def channel_name(self) -> str:
        prefix = CLUB_CHANNEL_PREFIX if self.club_id else CONVERSATION_CHANNEL_PREFIX
        return f"{prefix}{self.channel.id}"

    @property
    def can_moderate(self) -> bool:
        return self.club_role in (MembershipRole.OWNER, MembershipRole.ADMIN)


def is_conversation_visible(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    """Matches the viewer's own side of each conversation with a peer who is not blocked."""
    return and_(
        ConversationParticipant.conversation_id == Conversation.id,
        ConversationParticipant.user_id == viewer_id,
        is_not_blocked(ConversationParticipant.peer_id, viewer_id),
    )


def is_message_visible(
    message: type[Message] = Message, viewer_id: IdValue = VIEWER_ID
) -> ColumnElement[bool]:
    """Applies within a channel that the viewer may read. Deleted messages show as a notice."""
    return and_(
        is_not_blocked(message.sender_id, viewer_id),
        or_(message.state == ContentState.VISIBLE, message.sender_id == viewer_id),
    )


def is_message_readable(message: type[Message] = Message) -> ColumnElement[bool]:
    """True for a visible message that still shows its content."""
    return and_(
        is_not_blocked(message.sender_id),
        message.state == ContentState.VISIBLE,
        message.deleted_at.is_(None),
    )


def select_recipient_ids(channel_id: IdValue, sender_id: IdValue) -> Select[UUID]:
    """The channel's current members who have no block with the sender, the sender included."""
    members = union_all(
        select(Membership.user_id)
        .join(Club, and_(Club.id == Membership.club_id, is_club_active()))
        .where(Club.chat_channel_id == channel_id, Membership.state == MembershipState.ACTIVE),
        select(ConversationParticipant.user_id)
        .join(Conversation)
        .where(Conversation.chat_channel_id == channel_id),
    ).subquery()
    return select(members.c.user_id).where(is_not_blocked(members.c.user_id, sender_id))


def select_connected_recipient_ids(channel_id: IdValue, sender_id: IdValue) -> Select[UUID]:
    recipient_ids = select_recipient_ids(channel_id, sender_id)
    user_id = recipient_ids.selected_columns.user_id
    return recipient_ids.where(exists().where(SocketConnection.user_id == user_id))


CHANNEL_ACCESS = (
    select(
        ChatChannel,
        Club.id,
        Club.name,
        Membership.role,
        ConversationParticipant.conversation_id,
        ConversationParticipant.peer_id,
        func.coalesce(ConversationParticipant.cleared_sequence, 0),
    )
    .outerjoin(Club, and_(Club.chat_channel_id == ChatChannel.id, is_club_active()))
    .outerjoin(Membership, is_own_membership())
    .outerjoin(Conversation, Conversation.chat_channel_id == ChatChannel.id)
    .outerjoin(ConversationParticipant, is_conversation_visible())
    .where(ChatChannel.id == CHANNEL_ID)
    .execution_options(populate_existing=True)
)
LOCKED_CHANNEL_ACCESS = add_row_lock(CHANNEL_ACCESS, ChatChannel)
VISIBLE_MESSAGE = select(Message).where(
    Message.id == bindparam("message_id"),
    Message.channel_id == CHANNEL_ID,
    Message.sequence > bindparam("cleared_sequence"),
    is_message_visible(),
)


def get_channel_access(actor: User, channel_id: UUID, *, lock: bool = False) -> ChannelAccess:
    """`lock` blocks other writers of the channel until commit, which orders its messages."""
    statement = LOCKED_CHANNEL_ACCESS if lock else CHANNEL_ACCESS
    row = db.session.execute(statement, {"viewer_id": actor.id, "channel_id": channel_id}).first()
    if row is None:
        raise NotFoundError
    access = ChannelAccess(actor, *row)
    if access.club_role is None and access.conversation_id is None:
        raise MembersOnlyError if access.club_id else NotFoundError
    return access


def get_access_by_name(actor: User, channel_name: str, *, lock: bool = False) -> ChannelAccess:
    access = get_channel_access(actor, UUID(channel_name.partition(":")[2]), lock=lock)
    if access.channel_name != channel_name:
        raise NotFoundError
    return access


def get_visible_message(access: ChannelAccess, message_id: UUID) -> Message:
    return get_selected_row(
        VISIBLE_MESSAGE,
        message_id=message_id,
        channel_id=access.channel.id,
        cleared_sequence=access.cleared_sequence,
        viewer_id=access.actor.id,
    )


def get_readable_message(access: ChannelAccess, message_id: UUID) -> Message:
    message = get_visible_message(access, message_id)
    if message.deleted_at or message.state == ContentState.REMOVED:
        raise NotFoundError
    return message


def get_visible_conversation(viewer: User, conversation_id: UUID) -> Conversation:
    return get_row(
        Conversation, Conversation.id == conversation_id, is_conversation_visible(viewer.id)
    )


def require_channel_moderator(access: ChannelAccess) -> None:
    if not access.can_moderate:
        raise ForbiddenError("Only the admins and the owner of a club moderate its chat")
