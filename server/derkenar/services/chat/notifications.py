from sqlalchemy import exists

from derkenar.access.chat import ChannelAccess, select_recipient_ids
from derkenar.models.chat import (
    ChannelUserState,
    ConversationParticipant,
    ConversationState,
    Message,
)
from derkenar.models.notification import NotificationKind
from derkenar.services.mentions import find_mentioned_user_ids
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users


def notify_about_message(access: ChannelAccess, message: Message) -> None:
    """A muted chat and a message request give no push; a mention in a club always notifies."""
    recipient_ids = select_recipient_ids(message.channel_id, message.sender_id)
    user_id = recipient_ids.selected_columns.user_id
    unmuted_ids = recipient_ids.where(
        ~exists().where(
            ChannelUserState.channel_id == message.channel_id,
            ChannelUserState.user_id == user_id,
            ChannelUserState.is_muted,
        )
    )

    if access.conversation_id:
        has_accepted = exists().where(
            ConversationParticipant.conversation_id == access.conversation_id,
            ConversationParticipant.user_id == user_id,
            ConversationParticipant.state == ConversationState.ACCEPTED,
        )
        content = build_content(NotificationKind.DIRECT_MESSAGE, access, message)
        notify_users(unmuted_ids.where(has_accepted), content)
        return

    if mentioned_ids := find_mentioned_user_ids(message.text):
        content = build_content(NotificationKind.MENTIONED, access, message)
        notify_users(recipient_ids.where(user_id.in_(mentioned_ids)), content)
        unmuted_ids = unmuted_ids.where(user_id.not_in(mentioned_ids))
    notify_users(unmuted_ids, build_content(NotificationKind.CLUB_MESSAGE, access, message))


def notify_about_pin(access: ChannelAccess, message: Message) -> None:
    content = build_content(NotificationKind.ANNOUNCEMENT_PINNED, access, message)
    notify_users(select_recipient_ids(message.channel_id, message.sender_id), content)


def build_content(
    kind: NotificationKind, access: ChannelAccess, message: Message
) -> NotificationContent:
    club_link = f"clubs/{access.club_id}?tab=chat"
    link = club_link if access.club_id else f"conversations/{access.conversation_id}"
    return NotificationContent(
        kind, link, actor=access.actor, subject=access.club_name or "", message=message
    )
