from sqlalchemy import ColumnElement, and_, or_, select

from derkenar.access.chat import is_message_readable
from derkenar.access.clubs import is_club_member
from derkenar.access.content import is_content_visible
from derkenar.access.posts import is_post_visible
from derkenar.access.users import is_not_blocked
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.chat import Message
from derkenar.models.club import Club
from derkenar.models.comment import Comment
from derkenar.models.notification import Notification
from derkenar.models.post import Post


def is_notification_visible(notification: type[Notification] = Notification) -> ColumnElement[bool]:
    """A notification disappears with its actor's block or with the content that it is about."""
    can_see_post = select(is_post_visible()).where(Post.id == notification.post_id)
    can_see_comment = select(is_content_visible(Comment)).where(
        Comment.id == notification.comment_id
    )
    can_see_message = select(is_club_member(Club.id)).where(
        Club.chat_channel_id == Message.channel_id,
        Message.id == notification.message_id,
        is_message_readable(),
    )
    return and_(
        notification.recipient_id == VIEWER_ID,
        or_(notification.actor_id.is_(None), is_not_blocked(notification.actor_id)),
        or_(notification.post_id.is_(None), can_see_post.correlate(notification).scalar_subquery()),
        or_(
            notification.comment_id.is_(None),
            can_see_comment.correlate(notification).scalar_subquery(),
        ),
        or_(
            notification.message_id.is_(None),
            can_see_message.correlate(notification).scalar_subquery(),
        ),
    )
