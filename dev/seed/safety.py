"""Fills the moderation queue, its history and the default user's block list."""

import secrets
from uuid import UUID

from derkenar.extensions import db
from derkenar.models.post import Post
from derkenar.models.report import Report, ReportDecision
from derkenar.queries.chat.channels import get_channel_name
from derkenar.schemas.chat_requests import SendMessageRequest
from derkenar.schemas.moderation import ReportDecisionRequest
from derkenar.schemas.reports import CreateReportRequest
from derkenar.services.blocks import block_user
from derkenar.services.chat.conversations import start_conversation
from derkenar.services.chat.sending import send_message
from derkenar.services.comments import create_comment
from derkenar.services.moderation.appeals import appeal_sanction
from derkenar.services.moderation.decisions import decide_group
from derkenar.services.moderation.reports import create_report
from derkenar.services.moderation.terms import add_term

from .clock import rewind_clock
from .lookups import get_user
from .posts import publish_post
from .users import create_sample_user

HARASSER = "sivridil"
SPAMMER = "bedavapdf"
MODERATOR = "nurarslan"


def seed_safety() -> None:
    with rewind_clock(days=40):
        create_offender(HARASSER, "Sivri Dil", "Doğruları söylerim, alınan alınsın.")
    with rewind_clock(days=12):
        add_term(get_user(MODERATOR), "beyinsiz")
        post = publish_text("selinkoc", "Üçüncü denememde de yarım bıraktım. Belki vakti değildir.")
    with rewind_clock(days=7):
        create_offender(SPAMMER, "Bedava Kitap Arşivi", "Bütün kitaplar bedava, mesaj atman yeter.")
    seed_history(post)
    seed_open_reports(post)
    for handle in HARASSER, SPAMMER:
        block_user(get_user("elifokur"), get_user(handle).id)


def seed_history(post: Post) -> None:
    with rewind_clock(days=11):
        close_group(send_report("emrecelik", "post", post.id, "other"), ReportDecision.DISMISS)
    with rewind_clock(days=9):
        comment = create_comment(get_user(HARASSER), post.id, "Sana ağır gelmiştir, masal oku.")
        [removal_id] = close_group(send_report("selinkoc", "comment", comment.id, "bullying"))
    with rewind_clock(days=8):
        appeal_sanction(get_user(HARASSER), removal_id, "Şakaydı, kimseyi kırmak istemedim.")
        advertisement = publish_text("emrecelik", "Satılık ikinci el kitaplar, fiyat için yazın!")
        close_group(send_report("barisoz", "post", advertisement.id, "spam"))


def seed_open_reports(post: Post) -> None:
    # These two posts are public, and their age keeps them away from the top of Discover.
    with rewind_clock(days=6):
        publish_text(HARASSER, "Bu kitabı beğenen herkes beyinsiz.")
        record = {"author": SPAMMER, "text": "Bu rafın hepsi bedava!", "photos": ["bookshelf"]}
        send_report("denizak", "post", publish_post(record).id, "spam")
    with rewind_clock(hours=5):
        send_direct_message(SPAMMER, "mertk", "Merhaba, çok okuduğunu gördüm.")
        message_id = send_direct_message(
            SPAMMER, "mertk", "Bedava e-kitap arşivi için profilime bak!"
        )
        send_report("mertk", "message", message_id, "spam")
    with rewind_clock(hours=4):
        send_report("mertk", "user", get_user(SPAMMER).id, "spam", "Herkese aynı mesajı atıyor.")
    with rewind_clock(hours=2):
        text = "Bu kafayla okusan ne olur, sus da rezil olma."
        comment_id = create_comment(get_user(HARASSER), post.id, text).id
        send_report("selinkoc", "comment", comment_id, "harassment", "Her gönderime böyle yazıyor.")
        send_report("zeyneper", "comment", comment_id, "bullying")
        send_report("denizak", "comment", comment_id, "harassment")


def create_offender(handle: str, name: str, bio: str) -> None:
    create_sample_user(
        {"handle": handle, "displayName": name, "city": "Ankara", "bio": bio, "follows": []},
        password=secrets.token_urlsafe(),
    )


def publish_text(author: str, text: str) -> Post:
    return publish_post({"author": author, "text": text})


def send_direct_message(sender: str, recipient: str, text: str) -> UUID:
    conversation = start_conversation(get_user(sender), get_user(recipient).id)
    channel = get_channel_name(conversation.chat_channel_id)
    return send_message(get_user(sender), SendMessageRequest(channel=channel, text=text)).id


def send_report(
    reporter: str, target_type: str, target_id: UUID, reason: str, note: str = ""
) -> UUID:
    """Return the id of the report's group."""
    request = CreateReportRequest.model_validate(
        {"target_type": target_type, "target_id": target_id, "reason": reason, "note": note}
    )
    return db.session.get_one(Report, create_report(get_user(reporter), request).id).group_id


def close_group(group_id: UUID, decision: ReportDecision = ReportDecision.REMOVE) -> list[UUID]:
    request = ReportDecisionRequest(decision=decision)
    return decide_group(get_user(MODERATOR), group_id, request).sanction_ids
