from sqlalchemy import or_, select

from derkenar.access.reports import is_about_other_user
from derkenar.access.users import require_moderator
from derkenar.models.moderation import AuditEntry, Sanction
from derkenar.models.report import ReportGroup
from derkenar.models.user import User
from derkenar.queries.moderation.sanctions import SANCTION_SUMMARY_FIELDS
from derkenar.queries.moderation.snapshots import select_group_summary
from derkenar.queries.pagination import fetch_page, paginate_statement
from derkenar.queries.rows import build_json_object
from derkenar.queries.summaries import select_user_summary
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.moderation import AuditEntrySchema

ENTRY_SANCTION = select(build_json_object(**SANCTION_SUMMARY_FIELDS)).where(
    Sanction.id == AuditEntry.sanction_id
)
AUDIT_ENTRIES = paginate_statement(
    select(
        AuditEntry.id,
        AuditEntry.action,
        AuditEntry.book_id,
        AuditEntry.subject,
        AuditEntry.created_at,
        select_user_summary(AuditEntry.moderator_id).label("moderator"),
        select_group_summary(AuditEntry.group_id).label("group"),
        ENTRY_SANCTION.scalar_subquery().label("sanction"),
    )
    .outerjoin(ReportGroup, ReportGroup.id == AuditEntry.group_id)
    .where(or_(AuditEntry.group_id.is_(None), is_about_other_user(ReportGroup.author_id))),
    order_by=[AuditEntry.created_at, AuditEntry.id],
    descending=True,
)


def list_audit_entries(viewer: User, query: PageQuery) -> Page[AuditEntrySchema]:
    require_moderator(viewer)
    return fetch_page(AUDIT_ENTRIES, AuditEntrySchema, query, viewer_id=viewer.id)
