from uuid import UUID

from sqlalchemy import and_, bindparam, select

from derkenar.access.reports import is_about_other_user
from derkenar.access.users import require_moderator
from derkenar.models.moderation import AppealState, Sanction
from derkenar.models.user import User
from derkenar.queries.moderation.snapshots import select_group_summary
from derkenar.queries.pagination import fetch_page, paginate_statement
from derkenar.queries.summaries import Fields, label_fields
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.moderation import SanctionSchema

SANCTION_SUMMARY_FIELDS: Fields = {
    "id": Sanction.id,
    "kind": Sanction.kind,
    "suspended_until": Sanction.suspended_until,
    "appeal_state": Sanction.appeal_state,
    "appeal_text": Sanction.appeal_text,
    "created_at": Sanction.created_at,
    "reversed_at": Sanction.reversed_at,
}
IS_OPEN_APPEAL = and_(
    Sanction.appeal_state == AppealState.OPEN, is_about_other_user(Sanction.user_id)
)

SANCTIONS = select(
    *label_fields(SANCTION_SUMMARY_FIELDS), select_group_summary(Sanction.group_id).label("group")
)
USER_SANCTIONS = paginate_statement(
    SANCTIONS.where(Sanction.user_id == bindparam("user_id")),
    order_by=[Sanction.created_at, Sanction.id],
    descending=True,
)
OPEN_APPEALS = paginate_statement(
    SANCTIONS.where(IS_OPEN_APPEAL), order_by=[Sanction.appealed_at, Sanction.id], descending=False
)


def list_own_sanctions(viewer: User, query: PageQuery) -> Page[SanctionSchema]:
    return fetch_page(USER_SANCTIONS, SanctionSchema, query, user_id=viewer.id)


def list_user_sanctions(viewer: User, user_id: UUID, query: PageQuery) -> Page[SanctionSchema]:
    require_moderator(viewer)
    return fetch_page(USER_SANCTIONS, SanctionSchema, query, user_id=user_id)


def list_open_appeals(viewer: User, query: PageQuery) -> Page[SanctionSchema]:
    require_moderator(viewer)
    return fetch_page(OPEN_APPEALS, SanctionSchema, query, viewer_id=viewer.id)
