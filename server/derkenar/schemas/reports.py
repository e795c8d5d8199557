"""What users send and receive when they block and report."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from derkenar.models.report import ReportReason, ReportState, TargetType
from derkenar.schemas.base import RequestModel, ResponseModel


class CreateReportRequest(RequestModel):
    target_type: TargetType
    target_id: UUID
    reason: Literal["harassment", "bullying", "racism", "homophobia", "misogyny", "spam", "other"]
    note: Annotated[str, StringConstraints(max_length=500)] | None = None


class ReportSchema(ResponseModel):
    id: UUID
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    note: str | None
    state: ReportState
    created_at: datetime
    # True when the request was ignored and the fields describe the earlier report.
    already_reported: bool


class ReportableUserSchema(ResponseModel):
    """Enough to report a user whom a block hides, and nothing from their profile."""

    id: UUID
    handle: str


class BlockChangedSchema(ResponseModel):
    user_id: UUID
    is_blocked: bool


class FlaggedTermListSchema(ResponseModel):
    terms: list[str]
