from uuid import UUID

from sqlalchemy import bindparam, select

from derkenar.access.content import is_content_visible
from derkenar.access.posts import get_visible_post, require_post_audience
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.comment import Comment
from derkenar.models.user import User
from derkenar.queries.pagination import fetch_page, paginate_statement
from derkenar.queries.rows import fetch_one
from derkenar.queries.summaries import select_user_summary
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.comments import CommentSchema

VISIBLE_COMMENTS = select(
    Comment.id,
    Comment.post_id,
    Comment.author_id,
    select_user_summary(Comment.author_id).label("author"),
    Comment.text,
    Comment.state,
    Comment.created_at,
    Comment.edited_at,
).where(is_content_visible(Comment))

OWN_COMMENT = VISIBLE_COMMENTS.where(
    Comment.id == bindparam("comment_id"), Comment.author_id == VIEWER_ID
)
POST_COMMENTS = paginate_statement(
    VISIBLE_COMMENTS.where(Comment.post_id == bindparam("post_id")),
    order_by=[Comment.created_at, Comment.id],
    descending=False,
)


def get_own_comment(author: User, comment_id: UUID) -> CommentSchema:
    return fetch_one(OWN_COMMENT, CommentSchema, viewer_id=author.id, comment_id=comment_id)


def list_comments(viewer: User, post_id: UUID, query: PageQuery) -> Page[CommentSchema]:
    post = get_visible_post(viewer, post_id)
    require_post_audience(viewer, post)
    return fetch_page(POST_COMMENTS, CommentSchema, query, viewer_id=viewer.id, post_id=post.id)
