from typing import Any

from sqlalchemy import case, exists, func, or_, select, tuple_
from sqlalchemy.orm import aliased

from derkenar.access.notifications import is_notification_visible
from derkenar.models.chat import Message
from derkenar.models.comment import Comment
from derkenar.models.notification import Notification
from derkenar.models.post import Post
from derkenar.models.user import Locale, User
from derkenar.queries.pagination import AnySelect, fetch_page_rows, paginate_statement
from derkenar.queries.rows import fetch_one
from derkenar.queries.summaries import select_user_summary
from derkenar.schemas.base import Page
from derkenar.schemas.notification_texts import format_notification_text
from derkenar.schemas.notifications import (
    NotificationQuery,
    NotificationSchema,
    UnreadNotificationCountSchema,
)

PREVIEW_LENGTH = 140


def select_notification_groups() -> AnySelect:
    """Select the newest notification of each group."""
    sibling = aliased(Notification)
    in_same_group = [sibling.group_key == Notification.group_key, is_notification_visible(sibling)]
    has_newer_sibling = exists().where(
        *in_same_group,
        tuple_(sibling.created_at, sibling.id) > tuple_(Notification.created_at, Notification.id),
    )
    actor_count = select(func.count(sibling.actor_id.distinct())).where(*in_same_group)

    # A comment under a spoiler is as likely to spoil as the post.
    is_spoiler = or_(Post.is_spoiler.is_(True), Message.is_spoiler.is_(True))
    content_text = func.left(func.coalesce(Comment.text, Post.text, Message.text), PREVIEW_LENGTH)
    return (
        select(
            Notification.id,
            Notification.kind,
            Notification.subject,
            Notification.link,
            Notification.occurs_at,
            Notification.created_at,
            Notification.read_at.is_not(None).label("is_read"),
            select_user_summary(Notification.actor_id).label("actor"),
            actor_count.scalar_subquery().label("actor_count"),
            is_spoiler.label("is_spoiler"),
            case((~is_spoiler, func.coalesce(content_text, Notification.detail))).label("preview"),
        )
        .outerjoin(Post, Post.id == Notification.post_id)
        .outerjoin(Comment, Comment.id == Notification.comment_id)
        .outerjoin(Message, Message.id == Notification.message_id)
        .where(is_notification_visible(), ~has_newer_sibling)
    )


NOTIFICATION_GROUPS = paginate_statement(
    select_notification_groups(),
    order_by=[Notification.created_at, Notification.id],
    descending=True,
)
UNREAD_GROUP_COUNT = select(func.count(Notification.group_key.distinct()).label("count")).where(
    is_notification_visible(), Notification.read_at.is_(None)
)


def list_notifications(viewer: User, query: NotificationQuery) -> Page[NotificationSchema]:
    rows, next_cursor = fetch_page_rows(NOTIFICATION_GROUPS, query, viewer_id=viewer.id)
    locale = query.locale or viewer.locale
    return Page(items=[build_notification(row, locale) for row in rows], next_cursor=next_cursor)


def build_notification(row: dict[str, Any], locale: Locale) -> NotificationSchema:
    text = format_notification_text(
        row["kind"],
        locale,
        actor_name=row["actor"]["display_name"] if row["actor"] else "",
        actor_count=row["actor_count"],
        subject=row["subject"],
    )
    return NotificationSchema.model_validate(row | {"text": text})


def count_unread_notifications(viewer: User) -> UnreadNotificationCountSchema:
    return fetch_one(UNREAD_GROUP_COUNT, UnreadNotificationCountSchema, viewer_id=viewer.id)
