from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries import comments as comment_queries
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.comments import CommentRequest, CommentSchema
from derkenar.schemas.fields import OptionalIdempotencyHeaders
from derkenar.services import comments

blueprint = APIBlueprint("comments", __name__)


@blueprint.get("/posts/<uuid:post_id>/comments")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[CommentSchema])
def list_comments(post_id: UUID, query: PageQuery) -> Page[CommentSchema]:
    return comment_queries.list_comments(get_actor(), post_id, query)


@blueprint.post("/posts/<uuid:post_id>/comments")
@blueprint.input(OptionalIdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(CommentRequest, arg_name="body")
@blueprint.output(CommentSchema, status_code=201)
def create_comment(
    post_id: UUID, headers: OptionalIdempotencyHeaders, body: CommentRequest
) -> CommentSchema:
    comment = comments.create_comment(get_actor(), post_id, body.text, headers.idempotency_key)
    return comment_queries.get_own_comment(get_actor(), comment.id)


@blueprint.patch("/comments/<uuid:comment_id>")
@blueprint.input(CommentRequest, arg_name="body")
@blueprint.output(CommentSchema)
def update_comment(comment_id: UUID, body: CommentRequest) -> CommentSchema:
    comments.update_comment(get_actor(), comment_id, body.text)
    return comment_queries.get_own_comment(get_actor(), comment_id)


@blueprint.delete("/comments/<uuid:comment_id>")
@blueprint.output({}, status_code=204)
def delete_comment(comment_id: UUID) -> str:
    comments.delete_comment(get_actor(), comment_id)
    return ""
