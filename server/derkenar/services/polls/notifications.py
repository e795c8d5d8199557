from derkenar.access.clubs import select_admin_ids, select_member_ids
from derkenar.access.users import is_not_blocked
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.chat import Message
from derkenar.models.club import Club, Membership
from derkenar.models.notification import NotificationKind
from derkenar.models.poll import Poll
from derkenar.models.user import User
from derkenar.services.chat.notifications import build_message_link
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users


def notify_about_poll(
    poll: Poll, message: Message, kind: NotificationKind, actor: User | None
) -> None:
    """Notify the members who can read `message`. A tie concerns only the club's admins."""
    club = db.session.get_one(Club, poll.club_id)
    if ContentState.REMOVED in (club.state, message.state):
        return
    select_user_ids = select_admin_ids if kind == NotificationKind.POLL_TIED else select_member_ids
    user_ids = select_user_ids(club.id).where(is_not_blocked(Membership.user_id, message.sender_id))
    link = build_message_link(club.id, message)
    notify_users(user_ids, NotificationContent(kind, link, actor, club.name, message=message))
