from datetime import datetime
from uuid import UUID

from derkenar.schemas.base import PageQuery, RequestModel, ResponseModel
from derkenar.schemas.chat import MessageSummarySchema
from derkenar.schemas.fields import SearchText
from derkenar.schemas.summaries import UserSummarySchema


class StartConversationRequest(RequestModel):
    user_id: UUID


class ConversationQuery(PageQuery):
    is_request: bool | None = None
    q: SearchText = ""


class ConversationSchema(ResponseModel):
    id: UUID
    participant_ids: list[UUID]
    chat_channel_id: UUID
    peer: UserSummarySchema
    last_message: MessageSummarySchema | None
    last_message_at: datetime | None
    unread_count: int
    is_muted: bool
    is_request: bool
