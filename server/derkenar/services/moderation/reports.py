import math
from datetime import timedelta

from sqlalchemy import select

from derkenar.access.lookup import get_row
from derkenar.database import lock_row
from derkenar.errors.common import InvalidInputError
from derkenar.errors.moderation import ReportLimitReachedError
from derkenar.extensions import db
from derkenar.models.report import Report, ReportGroup, ReportReason
from derkenar.models.user import User, UserStatus
from derkenar.schemas.reports import CreateReportRequest, ReportSchema
from derkenar.services.moderation.evidence import store_report
from derkenar.services.moderation.targets.registry import TARGET_MODULES
from derkenar.utils.clock import get_current_time

REPORT_LIMIT = 20
REPORT_LIMIT_WINDOW = timedelta(hours=24)


def create_report(actor: User, request: CreateReportRequest) -> ReportSchema:
    """A repeat returns the actor's earlier report of the target and does not count."""
    # Serializes the actor's reports, so that concurrent ones cannot exceed the limit.
    lock_row(actor)
    target = request.model_dump(include={"target_type", "target_id"})
    if report := db.session.scalar(select(Report).filter_by(reporter_id=actor.id, **target)):
        return serialize_report(report, already_reported=True)

    enforce_report_limit(actor)
    evidence = TARGET_MODULES[request.target_type].collect_evidence(actor, request.target_id)
    if evidence.content.author_id == actor.id:
        raise InvalidInputError(fields={"targetId": "Must belong to another user"})
    report = store_report(actor.id, evidence, ReportReason(request.reason), request.note or None)
    return serialize_report(report, already_reported=False)


def enforce_report_limit(actor: User) -> None:
    window_start = get_current_time() - REPORT_LIMIT_WINDOW
    report_times = db.session.scalars(
        select(Report.created_at).where(
            Report.reporter_id == actor.id, Report.created_at > window_start
        )
    ).all()
    if len(report_times) >= REPORT_LIMIT:
        delay = min(report_times) - window_start
        raise ReportLimitReachedError(retry_after_seconds=math.ceil(delay.total_seconds()))


def serialize_report(report: Report, *, already_reported: bool) -> ReportSchema:
    return ReportSchema(
        id=report.id,
        target_type=report.target_type,
        target_id=report.target_id,
        reason=report.reason,
        note=report.note,
        state=db.session.get_one(ReportGroup, report.group_id).state,
        created_at=report.created_at,
        already_reported=already_reported,
    )


def get_reportable_user(handle: str) -> User:
    """Ignores blocks, so that blocking someone is no protection from their report."""
    return get_row(User, User.handle == handle, User.status != UserStatus.DELETED)
