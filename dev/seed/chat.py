import json
from pathlib import Path

from derkenar.access.chat import get_access_by_name
from derkenar.queries.chat.channels import get_channel_name
from derkenar.schemas.chat import MessageSchema
from derkenar.schemas.chat_requests import (
    PinMessageRequest,
    ReactToMessageRequest,
    SendMessageRequest,
)
from derkenar.services.chat.channels import mark_read
from derkenar.services.chat.conversations import start_conversation
from derkenar.services.chat.messages import set_pinned, set_reaction
from derkenar.services.chat.sending import send_message

from .clock import rewind_clock
from .lookups import get_book, get_club, get_user
from .posts import Record, upload_illustration


def seed_chat() -> None:
    chats = json.loads(Path(__file__).with_name("chat.json").read_text(encoding="utf-8"))
    for chat in chats:
        channel = open_channel(chat)
        messages: list[MessageSchema] = []
        for record in chat["messages"]:
            with rewind_clock(minutes=record["ageMinutes"]):
                messages.append(send_sample_message(channel, record, messages))
        for handle in chat["users"] if chat.get("isRead") else []:
            mark_read(get_access_by_name(get_user(handle), channel), messages[-1].sequence)


def open_channel(chat: Record) -> str:
    if "club" in chat:
        return get_channel_name(get_club(chat["club"]).chat_channel_id)
    first_user, second_user = map(get_user, chat["users"])
    return get_channel_name(start_conversation(first_user, second_user.id).chat_channel_id)


def send_sample_message(
    channel: str, record: Record, earlier_messages: list[MessageSchema]
) -> MessageSchema:
    sender = get_user(record["sender"])
    spoiler = record.get("spoiler")
    request = SendMessageRequest(
        channel=channel,
        text=record.get("text", ""),
        photo_key=upload_illustration(sender, record["photo"]) if "photo" in record else None,
        book_id=get_book(record["book"]).id if "book" in record else None,
        reply_to_id=earlier_messages[-1].id if record.get("isReply") else None,
        is_spoiler=spoiler is not None,
        spoiler_page=spoiler["page"] if spoiler else None,
        spoiler_book_id=get_book(spoiler["book"]).id if spoiler else None,
    )
    message = send_message(sender, request)
    mark_read(get_access_by_name(sender, channel), message.sequence)

    if record.get("isPinned"):
        set_pinned(
            sender, PinMessageRequest(channel=channel, message_id=message.id, is_pinned=True)
        )
    for handle, kind in record.get("reactions", {}).items():
        reaction = ReactToMessageRequest(channel=channel, message_id=message.id, kind=kind)
        set_reaction(get_user(handle), reaction)
    return message
