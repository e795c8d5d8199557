"""What a notification says, in the forms that a push and a mail need."""

from dataclasses import dataclass
from datetime import datetime

from derkenar.models.chat import Message
from derkenar.models.comment import Comment
from derkenar.models.notification import NotificationKind
from derkenar.models.post import Post
from derkenar.models.user import Locale, User
from derkenar.schemas.notification_texts import (
    ATTACHMENT_TEXTS,
    SPOILER_TEXTS,
    format_notification_text,
)
from derkenar.utils.clock import TURKEY_TIME_ZONE
from derkenar.utils.links import build_app_link

# A mail cannot follow the device's time zone, so it names the one that it uses.
TIME_FORMATS = {Locale.TR: "%d.%m.%Y %H:%M (TSİ)", Locale.EN: "%d/%m/%Y %H:%M (Turkey time)"}

MAIL_FOOTERS = {
    Locale.TR: "Derkenar’da aç: {url}\n\nBu e-postaları Ayarlar > Bildirimler’den kapatabilirsin.",
    Locale.EN: "Open in Derkenar: {url}\n\nTurn these e-mails off in Settings > Notifications.",
}


@dataclass(frozen=True)
class NotificationContent:
    kind: NotificationKind
    # The app path that a tap opens, such as `posts/ID`.
    link: str
    # Recipients who have a block with the actor receive nothing.
    actor: User | None = None
    # The name of the club, event, poll or book that the text mentions.
    subject: str = ""
    # A stored second line, such as a rejection reason. Users' content goes in the fields below.
    detail: str | None = None
    occurs_at: datetime | None = None
    post: Post | None = None
    comment: Comment | None = None
    message: Message | None = None
    # Mails this notification although the policy of its kind does not.
    is_mailed: bool = False


def format_title(content: NotificationContent, locale: Locale) -> str:
    actor_name = content.actor.display_name if content.actor else ""
    return format_notification_text(
        content.kind, locale, actor_name=actor_name, actor_count=1, subject=content.subject
    )


def format_body(content: NotificationContent, locale: Locale) -> str:
    if any(source and source.is_spoiler for source in (content.post, content.message)):
        return SPOILER_TEXTS[locale]
    if content.message and not content.message.text:
        return ATTACHMENT_TEXTS[content.message.kind][locale]
    if source := content.comment or content.post or content.message:
        return source.text
    return content.detail or ""


def format_mail_time(time: datetime, locale: Locale) -> str:
    return time.astimezone(TURKEY_TIME_ZONE).strftime(TIME_FORMATS[locale])


def format_mail_body(content: NotificationContent, locale: Locale) -> str:
    footer = MAIL_FOOTERS[locale].format(url=build_app_link(content.link))
    time = format_mail_time(content.occurs_at, locale) if content.occurs_at else ""
    paragraphs = [format_title(content, locale), format_body(content, locale), time, footer]
    return "\n\n".join(filter(None, paragraphs))
