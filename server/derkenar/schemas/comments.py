from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from derkenar.models.base import ContentState
from derkenar.schemas.base import RequestModel, ResponseModel
from derkenar.schemas.summaries import UserSummarySchema


class CommentRequest(RequestModel):
    text: Annotated[str, StringConstraints(min_length=1, max_length=500)]


class CommentSchema(ResponseModel):
    """Only its author receives a comment whose `state` is `removed`."""

    id: UUID
    post_id: UUID
    author_id: UUID
    author: UserSummarySchema
    text: str
    state: ContentState
    created_at: datetime
    edited_at: datetime | None
