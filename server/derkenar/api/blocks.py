from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries import blocks as block_queries
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.summaries import UserSummarySchema
from derkenar.services import blocks

blueprint = APIBlueprint("blocks", __name__)


@blueprint.get("/me/blocks")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[UserSummarySchema])
def list_blocked_users(query: PageQuery) -> Page[UserSummarySchema]:
    return block_queries.list_blocked_users(get_actor(), query)


@blueprint.put("/users/<uuid:user_id>/block")
@blueprint.output({}, status_code=204)
def block_user(user_id: UUID) -> str:
    blocks.block_user(get_actor(), user_id)
    return ""


@blueprint.delete("/users/<uuid:user_id>/block")
@blueprint.output({}, status_code=204)
def unblock_user(user_id: UUID) -> str:
    blocks.unblock_user(get_actor(), user_id)
    return ""
