from sqlalchemy import select

from derkenar.access.viewer import VIEWER_ID
from derkenar.models.block import Block
from derkenar.models.user import User, UserStatus
from derkenar.queries.pagination import fetch_page, paginate_statement
from derkenar.queries.summaries import get_user_summary_fields, label_fields
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.summaries import UserSummarySchema

BLOCKED_USERS = paginate_statement(
    select(*label_fields(get_user_summary_fields()))
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == VIEWER_ID, User.status != UserStatus.DELETED),
    order_by=[Block.created_at, Block.blocked_id],
    descending=True,
)


def list_blocked_users(viewer: User, query: PageQuery) -> Page[UserSummarySchema]:
    return fetch_page(BLOCKED_USERS, UserSummarySchema, query, viewer_id=viewer.id)
