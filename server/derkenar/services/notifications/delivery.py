"""`notify_users` is the one way to notify: it reaches the inbox, push and mail."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import Select, Text, Uuid, and_, any_, bindparam, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.posts import is_in_post_audience, is_post_visible
from derkenar.access.users import is_not_blocked
from derkenar.extensions import db
from derkenar.integrations.push import PushDevice, send_push
from derkenar.models.device_token import DeviceToken
from derkenar.models.notification import Notification, NotificationSetting
from derkenar.models.post import Post
from derkenar.models.user import User, UserStatus
from derkenar.queries.notifications import PREVIEW_LENGTH
from derkenar.queries.pagination import AnySelect
from derkenar.schemas.notifications import NotificationsChangedSchema, PushMessageSchema
from derkenar.services.mail import queue_mail
from derkenar.services.notifications.content import (
    NotificationContent,
    format_body,
    format_mail_body,
    format_title,
)
from derkenar.services.notifications.policies import POLICIES
from derkenar.services.realtime import USER_IDS, UserIds, emit_to_users

ACTOR_ID = bindparam("actor_id", type_=Uuid())
POST_ID = bindparam("post_id", type_=Uuid())
IS_LISTED_USER = User.id == any_(USER_IDS)

IS_RECIPIENT = and_(
    User.status != UserStatus.DELETED,
    ~exists().where(
        NotificationSetting.user_id == User.id,
        NotificationSetting.category == bindparam("category"),
        ~NotificationSetting.is_enabled,
    ),
    or_(ACTOR_ID.is_(None), and_(User.id != ACTOR_ID, is_not_blocked(User.id, ACTOR_ID))),
    or_(
        POST_ID.is_(None),
        exists().where(Post.id == POST_ID, is_post_visible(User.id), is_in_post_audience(User.id)),
    ),
)
RECIPIENT_IDS = select(User.id).where(IS_RECIPIENT)
LISTED_RECIPIENT_IDS = RECIPIENT_IDS.where(IS_LISTED_USER)
INSERT_NOTIFICATION = (
    insert(Notification).on_conflict_do_nothing().returning(Notification.recipient_id)
)
DEVICES = select(
    DeviceToken.token, DeviceToken.platform, DeviceToken.session_id.cast(Text), User.locale
).join(User, User.id == DeviceToken.user_id)
LISTED_DEVICES = DEVICES.where(IS_LISTED_USER)


def notify_users(user_ids: UserIds, content: NotificationContent) -> None:
    """Notify those of `user_ids` who may see `content` and have its category turned on."""
    policy = POLICIES[content.kind]
    recipient_ids = find_recipient_ids(user_ids, content)
    if recipient_ids and policy.is_stored:
        recipient_ids = store_notifications(recipient_ids, content)
    if not recipient_ids:
        return
    push_notification(LISTED_DEVICES, content, user_ids=recipient_ids)
    if policy.is_mailed or content.is_mailed:
        mail_notification(recipient_ids, content)


def select_recipient_devices(user_ids: Select[UUID]) -> AnySelect:
    """With `push_notification`, delivers a kind that is neither stored nor mailed in one query."""
    return DEVICES.where(User.id.in_(user_ids), IS_RECIPIENT)


def build_recipient_parameters(content: NotificationContent) -> dict[str, object]:
    return {
        "category": POLICIES[content.kind].category,
        "actor_id": content.actor and content.actor.id,
        "post_id": content.post and content.post.id,
    }


def find_recipient_ids(user_ids: UserIds, content: NotificationContent) -> Sequence[UUID]:
    parameters = build_recipient_parameters(content)
    if isinstance(user_ids, Select):
        return db.session.scalars(RECIPIENT_IDS.where(User.id.in_(user_ids)), parameters).all()
    return db.session.scalars(
        LISTED_RECIPIENT_IDS, {**parameters, "user_ids": list(user_ids)}
    ).all()


def store_notifications(
    recipient_ids: Sequence[UUID], content: NotificationContent
) -> Sequence[UUID]:
    """Add inbox rows and return the recipients for whom the notification is new."""
    policy = POLICIES[content.kind]
    actor_id = content.actor and content.actor.id
    subject_key = f"{content.kind}:{content.link}"
    values = {
        "kind": content.kind,
        "actor_id": actor_id,
        "link": content.link,
        "subject": content.subject,
        "detail": content.detail,
        "occurs_at": content.occurs_at,
        "post_id": content.post and content.post.id,
        "comment_id": content.comment and content.comment.id,
        "message_id": content.message and content.message.id,
        "group_key": subject_key if policy.is_grouped else uuid4().hex,
        "deduplication_key": f"{subject_key}:{actor_id}" if policy.is_once_per_actor else None,
    }
    notified_ids = db.session.scalars(
        INSERT_NOTIFICATION,
        [values | {"recipient_id": recipient_id} for recipient_id in recipient_ids],
    ).all()
    emit_to_users(notified_ids, "notifications:changed", NotificationsChangedSchema())
    return notified_ids


def push_notification(
    devices: AnySelect, content: NotificationContent, **parameters: object
) -> None:
    rows = db.session.execute(devices, build_recipient_parameters(content) | parameters)
    devices_by_locale = defaultdict(list)
    for token, platform, session_id, locale in rows.all():
        devices_by_locale[locale].append(PushDevice(token, platform, session_id))
    for locale, locale_devices in devices_by_locale.items():
        message = PushMessageSchema(
            kind=content.kind,
            title=format_title(content, locale),
            body=format_body(content, locale)[:PREVIEW_LENGTH],
            link=content.link,
            occurs_at=content.occurs_at,
        )
        send_push(locale_devices, message)


def mail_notification(recipient_ids: Sequence[UUID], content: NotificationContent) -> None:
    is_mail_turned_off = exists().where(
        NotificationSetting.user_id == User.id,
        NotificationSetting.category == POLICIES[content.kind].category,
        ~NotificationSetting.is_mail_enabled,
    )
    recipients = db.session.scalars(
        select(User).where(
            User.id.in_(recipient_ids), User.email_verified_at.is_not(None), ~is_mail_turned_off
        )
    )
    for user in recipients.all():
        queue_mail(user, format_title(content, user.locale), format_mail_body(content, user.locale))
