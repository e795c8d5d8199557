from uuid import UUID

from derkenar.access.lookup import get_row
from derkenar.access.reports import was_not_blocked_at, was_post_visible_since
from derkenar.database import lock_row, update_row
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.comment import Comment
from derkenar.models.moderation import Sanction
from derkenar.models.post import Post
from derkenar.models.report import TargetType
from derkenar.models.user import User
from derkenar.services.moderation.evidence import ContentCopy, Evidence, report_flagged_terms
from derkenar.services.moderation.targets.post import copy_post


def collect_evidence(reporter: User, comment_id: UUID) -> Evidence:
    comment = get_row(
        Comment,
        Comment.id == comment_id,
        Comment.state == ContentState.VISIBLE,
        Comment.deleted_at.is_(None),
        was_not_blocked_at(Comment.created_at, Comment.author_id, reporter),
        Post.id == Comment.post_id,
        was_post_visible_since(Comment.created_at, reporter),
    )
    return build_evidence(comment)


def set_state(comment_id: UUID, state: ContentState, _removal: Sanction) -> None:
    comment = db.session.get_one(Comment, comment_id)
    post = db.session.get_one(Post, comment.post_id)
    lock_row(post)
    lock_row(comment)
    if comment.state != state and comment.deleted_at is None:
        difference = 1 if state == ContentState.VISIBLE else -1
        update_row(post, {"comment_count": post.comment_count + difference})
    update_row(comment, {"state": state})


def check_comment_terms(comment: Comment) -> None:
    report_flagged_terms(comment.text, lambda: build_evidence(comment))


def build_evidence(comment: Comment) -> Evidence:
    post = db.session.get_one(Post, comment.post_id)
    return Evidence(TargetType.COMMENT, comment.id, copy_comment(comment), [copy_post(post)])


def copy_comment(comment: Comment) -> ContentCopy:
    return ContentCopy(comment.author_id, comment.text, comment.created_at)
