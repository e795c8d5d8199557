from uuid import UUID

from sqlalchemy import ARRAY, Uuid, all_, bindparam, exists

from derkenar.access.chat import (
    CHANNEL_ID,
    ChannelAccess,
    select_connected_recipient_ids,
    select_recipient_ids,
)
from derkenar.models.chat import (
    ChannelUserState,
    ConversationParticipant,
    ConversationState,
    Message,
)
from derkenar.models.notification import NotificationKind
from derkenar.services.mentions import find_mentioned_user_ids
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import (
    ACTOR_ID,
    notify_users,
    push_notification,
    select_recipient_devices,
)

# A push travels over the socket. A push vendor would need `select_recipient_ids` here.
RECIPIENT_IDS = select_connected_recipient_ids(CHANNEL_ID, ACTOR_ID)
RECIPIENT_ID = RECIPIENT_IDS.selected_columns.user_id
IS_MUTED = exists().where(
    ChannelUserState.channel_id == CHANNEL_ID,
    ChannelUserState.user_id == RECIPIENT_ID,
    ChannelUserState.is_muted,
)
HAS_ACCEPTED = exists().where(
    ConversationParticipant.conversation_id == bindparam("conversation_id"),
    ConversationParticipant.user_id == RECIPIENT_ID,
    ConversationParticipant.state == ConversationState.ACCEPTED,
)
PEER_DEVICES = select_recipient_devices(RECIPIENT_IDS.where(~IS_MUTED, HAS_ACCEPTED))
UNMENTIONED_MEMBER_DEVICES = select_recipient_devices(
    RECIPIENT_IDS.where(
        ~IS_MUTED, all_(bindparam("mentioned_ids", type_=ARRAY(Uuid))) != RECIPIENT_ID
    )
)


def notify_about_message(access: ChannelAccess, message: Message) -> None:
    """A muted chat and a message request give no push; a mention in a club always notifies."""
    channel_id = message.channel_id
    if access.conversation_id:
        content = build_content(NotificationKind.DIRECT_MESSAGE, access, message)
        push_notification(
            PEER_DEVICES, content, channel_id=channel_id, conversation_id=access.conversation_id
        )
        return

    if mentioned_ids := find_mentioned_user_ids(message.text):
        recipient_ids = select_recipient_ids(channel_id, message.sender_id)
        is_mentioned = recipient_ids.selected_columns.user_id.in_(mentioned_ids)
        content = build_content(NotificationKind.MENTIONED, access, message)
        notify_users(recipient_ids.where(is_mentioned), content)
    content = build_content(NotificationKind.CLUB_MESSAGE, access, message)
    push_notification(
        UNMENTIONED_MEMBER_DEVICES, content, channel_id=channel_id, mentioned_ids=mentioned_ids
    )


def notify_about_pin(access: ChannelAccess, message: Message) -> None:
    content = build_content(NotificationKind.ANNOUNCEMENT_PINNED, access, message)
    notify_users(select_recipient_ids(message.channel_id, message.sender_id), content)


def build_content(
    kind: NotificationKind, access: ChannelAccess, message: Message
) -> NotificationContent:
    link = build_link(kind, access, message)
    return NotificationContent(
        kind, link, actor=access.actor, subject=access.club_name or "", message=message
    )


def build_link(kind: NotificationKind, access: ChannelAccess, message: Message) -> str:
    """An ordinary message opens its chat at the first unread one."""
    if access.club_id is None:
        return f"conversations/{access.conversation_id}"
    if kind == NotificationKind.CLUB_MESSAGE:
        return f"clubs/{access.club_id}?tab=chat"
    return build_message_link(access.club_id, message)


def build_message_link(club_id: UUID, message: Message) -> str:
    return f"clubs/{club_id}?tab=chat&messageSequence={message.sequence}"
