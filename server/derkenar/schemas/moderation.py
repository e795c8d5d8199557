from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from derkenar.models.moderation import AppealState, AuditAction, SanctionKind
from derkenar.models.report import ReportDecision, ReportReason, ReportState, TargetType
from derkenar.schemas.base import PageQuery, QueryModel, RequestModel, ResponseModel
from derkenar.schemas.summaries import PhotoSchema, UserSummarySchema
from derkenar.utils.terms import normalize_words


def normalize_term(text: str) -> str:
    term = normalize_words(text)
    if len(term) < 2:
        raise ValueError("A term needs at least two letters or digits")
    return term


Term = Annotated[
    str, StringConstraints(min_length=2, max_length=50), AfterValidator(normalize_term)
]


class FlaggedTermRequest(RequestModel):
    term: Term


class FlaggedTermQuery(QueryModel):
    term: Term


class ReportGroupQuery(PageQuery):
    reason: ReportReason | None = None


class ReportDecisionRequest(RequestModel):
    """`removeContent` says whether a suspension also removes the target."""

    decision: ReportDecision
    remove_content: bool = True


class AppealRequest(RequestModel):
    text: Annotated[str, StringConstraints(min_length=1, max_length=1000)]


class SnapshotSchema(ResponseModel):
    id: UUID
    author: UserSummarySchema
    title: str | None
    text: str
    photos: list[PhotoSchema]
    published_at: datetime


class ReportGroupSummarySchema(ResponseModel):
    id: UUID
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    snapshot: SnapshotSchema


class AuthorRecordSchema(ResponseModel):
    """The counts leave out reversed sanctions."""

    user_id: UUID
    is_deleted: bool
    is_suspended: bool
    removal_count: int
    suspension_count: int
    created_at: datetime


class ReportGroupSchema(ReportGroupSummarySchema):
    state: ReportState
    decision: ReportDecision | None
    report_count: int
    # The number of different texts that the reports captured.
    version_count: int
    # What a reported user last wrote to the reporter. Their profile alone can look harmless.
    latest_to_reporter: SnapshotSchema | None
    author_record: AuthorRecordSchema
    created_at: datetime


class ReportEvidenceSchema(ResponseModel):
    """A report as moderators see it, without its reporter."""

    id: UUID
    reason: ReportReason
    note: str | None
    snapshot: SnapshotSchema
    context: list[SnapshotSchema]
    created_at: datetime


class DecisionResultSchema(ResponseModel):
    sanction_ids: list[UUID]


class ModerationQueueCountsSchema(ResponseModel):
    group_count: int
    appeal_count: int


class SanctionSummarySchema(ResponseModel):
    id: UUID
    kind: SanctionKind
    suspended_until: datetime | None
    appeal_state: AppealState | None
    appeal_text: str | None
    created_at: datetime
    reversed_at: datetime | None


class SanctionSchema(SanctionSummarySchema):
    group: ReportGroupSummarySchema


class AuditEntrySchema(ResponseModel):
    id: UUID
    action: AuditAction
    moderator: UserSummarySchema
    group: ReportGroupSummarySchema | None
    sanction: SanctionSummarySchema | None
    book_id: UUID | None
    subject: str | None
    created_at: datetime


class ModerationChangedSchema(ResponseModel):
    """A decision changed the user's account, their content or content that they reported."""
