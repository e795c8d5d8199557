"""The payloads of the chat events that a client sends."""

from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, model_validator

from derkenar.models.chat import ReactionKind
from derkenar.schemas.base import RequestModel
from derkenar.schemas.fields import ClientKey, MediaKey
from derkenar.schemas.shelf import MAX_PAGE_COUNT

DEFAULT_HISTORY_LIMIT = 40
MAX_HISTORY_LIMIT = 200

ChannelName = Annotated[
    str, StringConstraints(pattern=r"^(club|dm):[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")
]
SequenceNumber = Annotated[int, Field(ge=0, lt=2**31, strict=True)]


class ChannelRequest(RequestModel):
    channel: ChannelName


class MessageHistoryRequest(ChannelRequest):
    before_sequence: SequenceNumber | None = None
    limit: int = Field(default=DEFAULT_HISTORY_LIMIT, ge=1, le=MAX_HISTORY_LIMIT)


class ReadChannelRequest(ChannelRequest):
    sequence: SequenceNumber


class TypingRequest(ChannelRequest):
    is_typing: bool = True


class SendMessageRequest(ChannelRequest):
    """Repeating a `clientMessageId` returns the first message. `text` captions an attachment."""

    client_message_id: ClientKey = Field(default_factory=lambda: str(uuid4()))
    text: Annotated[str, StringConstraints(max_length=2000)] = ""
    photo_key: MediaKey | None = None
    book_id: UUID | None = None
    reply_to_id: UUID | None = None
    is_spoiler: bool = False
    spoiler_page: Annotated[int, Field(ge=1, le=MAX_PAGE_COUNT, strict=True)] | None = None
    spoiler_book_id: UUID | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not (self.text or self.photo_key or self.book_id):
            raise ValueError("One of text, photoKey and bookId is required")
        if self.photo_key and self.book_id:
            raise ValueError("photoKey and bookId exclude each other")
        if (self.spoiler_page or self.spoiler_book_id) and not self.is_spoiler:
            raise ValueError("spoilerPage and spoilerBookId require isSpoiler")
        return self


class MessageRequest(ChannelRequest):
    message_id: UUID


class ReactToMessageRequest(MessageRequest):
    """A user has one reaction to a message; null removes it."""

    kind: ReactionKind | None


class PinMessageRequest(MessageRequest):
    is_pinned: bool
