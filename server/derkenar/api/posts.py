from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries import posts as post_queries
from derkenar.schemas.fields import IdempotencyHeaders
from derkenar.schemas.posts import CreatePostRequest, LikeStateSchema, PostSchema, UpdatePostRequest
from derkenar.services import likes, posts

blueprint = APIBlueprint("posts", __name__)


@blueprint.post("/posts")
@blueprint.input(IdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(CreatePostRequest, arg_name="body")
@blueprint.output(PostSchema, status_code=201)
def create_post(headers: IdempotencyHeaders, body: CreatePostRequest) -> PostSchema:
    post = posts.create_post(get_actor(), body, headers.idempotency_key)
    return post_queries.get_post(get_actor(), post.id)


@blueprint.get("/posts/<uuid:post_id>")
@blueprint.output(PostSchema)
def get_post(post_id: UUID) -> PostSchema:
    return post_queries.get_post(get_actor(), post_id)


@blueprint.patch("/posts/<uuid:post_id>")
@blueprint.input(UpdatePostRequest, arg_name="body")
@blueprint.output(PostSchema)
def update_post(post_id: UUID, body: UpdatePostRequest) -> PostSchema:
    posts.update_post(get_actor(), post_id, body)
    return post_queries.get_post(get_actor(), post_id)


@blueprint.delete("/posts/<uuid:post_id>")
@blueprint.output({}, status_code=204)
def delete_post(post_id: UUID) -> str:
    posts.delete_post(get_actor(), post_id)
    return ""


@blueprint.put("/posts/<uuid:post_id>/like")
@blueprint.output(LikeStateSchema)
def like_post(post_id: UUID) -> LikeStateSchema:
    return likes.like_post(get_actor(), post_id)


@blueprint.delete("/posts/<uuid:post_id>/like")
@blueprint.output(LikeStateSchema)
def unlike_post(post_id: UUID) -> LikeStateSchema:
    return likes.unlike_post(get_actor(), post_id)
