from derkenar.access.chat import get_access_by_name
from derkenar.models.user import User
from derkenar.queries.chat import messages as message_queries
from derkenar.queries.chat.channels import get_channel
from derkenar.schemas.chat import (
    ChannelSchema,
    ChannelStatusSchema,
    MessageHistorySchema,
    MessageSchema,
)
from derkenar.schemas.chat_requests import (
    ChannelRequest,
    MessageHistoryRequest,
    MessageRequest,
    PinMessageRequest,
    ReactToMessageRequest,
    ReadChannelRequest,
    SendMessageRequest,
    TypingRequest,
)
from derkenar.services.chat import channels, delivery, messages, sending
from derkenar.sockets.dispatch import register_event


def register_chat_events() -> None:
    register_event("channel:join", ChannelRequest, join_channel)
    register_event("channel:read", ReadChannelRequest, mark_read)
    register_event("message:history", MessageHistoryRequest, get_history)
    register_event("message:get", MessageRequest, get_message)
    register_event("message:send", SendMessageRequest, sending.send_message)
    register_event("message:delete", MessageRequest, messages.delete_message)
    register_event("message:react", ReactToMessageRequest, messages.set_reaction)
    register_event("message:pin", PinMessageRequest, messages.set_pinned)
    register_event("typing", TypingRequest, emit_typing)


def join_channel(actor: User, request: ChannelRequest) -> ChannelSchema:
    return get_channel(get_access_by_name(actor, request.channel))


def mark_read(actor: User, request: ReadChannelRequest) -> ChannelStatusSchema:
    return channels.mark_read(get_access_by_name(actor, request.channel), request.sequence)


def get_history(actor: User, request: MessageHistoryRequest) -> MessageHistorySchema:
    access = get_access_by_name(actor, request.channel)
    return message_queries.get_history(access, request.before_sequence, request.limit)


def get_message(actor: User, request: MessageRequest) -> MessageSchema:
    access = get_access_by_name(actor, request.channel)
    return message_queries.get_message(access, request.message_id)


def emit_typing(actor: User, request: TypingRequest) -> None:
    access = get_access_by_name(actor, request.channel)
    delivery.emit_typing(access, is_typing=request.is_typing)
