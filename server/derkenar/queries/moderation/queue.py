from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, and_, bindparam, case, func, or_, select

from derkenar.access.reports import get_moderated_group, is_about_other_user
from derkenar.access.users import require_moderator
from derkenar.access.viewer import CURRENT_TIME
from derkenar.models.moderation import Sanction, SanctionKind
from derkenar.models.report import Report, ReportGroup, ReportState, Snapshot, TargetType
from derkenar.models.user import User, UserStatus
from derkenar.queries.moderation.sanctions import IS_OPEN_APPEAL
from derkenar.queries.moderation.snapshots import (
    IS_TARGET_SNAPSHOT,
    get_group_summary_fields,
    select_context,
    select_latest_context,
    select_main_report_id,
    select_target_snapshot,
)
from derkenar.queries.pagination import fetch_page, paginate_statement
from derkenar.queries.rows import build_json_object, fetch_one
from derkenar.queries.summaries import label_fields
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.moderation import (
    ModerationQueueCountsSchema,
    ReportEvidenceSchema,
    ReportGroupQuery,
    ReportGroupSchema,
)

REASON = bindparam("reason", type_=ReportGroup.reason.type)
IS_OPEN = ReportGroup.state == ReportState.OPEN
IS_VISIBLE = is_about_other_user(ReportGroup.author_id)


def select_sanction_count(kind: SanctionKind) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(Sanction.user_id == User.id, Sanction.kind == kind, Sanction.reversed_at.is_(None))
        .scalar_subquery()
    )


def select_author_record() -> ScalarSelect[Any]:
    is_unexpired = or_(User.suspended_until.is_(None), User.suspended_until > CURRENT_TIME)
    record = build_json_object(
        user_id=User.id,
        is_deleted=User.status == UserStatus.DELETED,
        is_suspended=and_(User.status == UserStatus.SUSPENDED, is_unexpired),
        removal_count=select_sanction_count(SanctionKind.REMOVAL),
        suspension_count=select_sanction_count(SanctionKind.SUSPENSION),
        created_at=User.created_at,
    )
    return select(record).where(User.id == ReportGroup.author_id).scalar_subquery()


REPORT_COUNT = select(func.count()).where(Report.group_id == ReportGroup.id)
VERSION_COUNT = select(func.count(func.row(Snapshot.title, Snapshot.text).distinct())).where(
    Report.group_id == ReportGroup.id, Snapshot.report_id == Report.id, IS_TARGET_SNAPSHOT
)
LATEST_TO_REPORTER = case(
    (ReportGroup.target_type == TargetType.USER, select_latest_context(select_main_report_id()))
)
GROUPS = select(
    *label_fields(get_group_summary_fields()),
    ReportGroup.state,
    ReportGroup.decision,
    ReportGroup.created_at,
    REPORT_COUNT.scalar_subquery().label("report_count"),
    VERSION_COUNT.scalar_subquery().label("version_count"),
    LATEST_TO_REPORTER.label("latest_to_reporter"),
    select_author_record().label("author_record"),
).where(IS_VISIBLE)

GROUP_BY_ID = GROUPS.where(ReportGroup.id == bindparam("group_id"))
OPEN_GROUPS = paginate_statement(
    GROUPS.where(IS_OPEN, or_(REASON.is_(None), ReportGroup.reason == REASON)),
    order_by=[ReportGroup.priority, ReportGroup.created_at, ReportGroup.id],
    descending=False,
)
GROUP_REPORTS = paginate_statement(
    select(
        Report.id,
        Report.reason,
        Report.note,
        Report.created_at,
        select_target_snapshot(Report.id).label("snapshot"),
        select_context(Report.id).label("context"),
    ).where(Report.group_id == bindparam("group_id")),
    order_by=[Report.created_at, Report.id],
    descending=False,
)
QUEUE_COUNTS = select(
    select(func.count()).where(IS_OPEN, IS_VISIBLE).scalar_subquery().label("group_count"),
    select(func.count()).where(IS_OPEN_APPEAL).scalar_subquery().label("appeal_count"),
)


def list_open_groups(viewer: User, query: ReportGroupQuery) -> Page[ReportGroupSchema]:
    require_moderator(viewer)
    return fetch_page(
        OPEN_GROUPS, ReportGroupSchema, query, viewer_id=viewer.id, reason=query.reason
    )


def get_group(viewer: User, group_id: UUID) -> ReportGroupSchema:
    require_moderator(viewer)
    return fetch_one(GROUP_BY_ID, ReportGroupSchema, viewer_id=viewer.id, group_id=group_id)


def list_group_reports(
    viewer: User, group_id: UUID, query: PageQuery
) -> Page[ReportEvidenceSchema]:
    group = get_moderated_group(viewer, group_id)
    return fetch_page(GROUP_REPORTS, ReportEvidenceSchema, query, group_id=group.id)


def count_queue_items(viewer: User) -> ModerationQueueCountsSchema:
    require_moderator(viewer)
    return fetch_one(QUEUE_COUNTS, ModerationQueueCountsSchema, viewer_id=viewer.id)
