from uuid import uuid4

from derkenar.models.comment import Comment
from derkenar.models.post import Post, PostKind
from tests.factories.rows import save_row


def create_post(author, **overrides):
    defaults = {"kind": PostKind.THOUGHT, "text": "A thought", "idempotency_key": str(uuid4())}
    return save_row(Post(author_id=author.id, **defaults | overrides))


def create_comment(post, author, **overrides):
    defaults = {"text": "A comment", "idempotency_key": str(uuid4())}
    post.comment_count = Post.comment_count + 1
    return save_row(Comment(post_id=post.id, author_id=author.id, **defaults | overrides))


def create_review(author, book, **overrides):
    return create_post(author, kind=PostKind.REVIEW, book_id=book.id, **overrides)


def publish_post(client, idempotency_key=None, **fields):
    """Send POST /posts and return the response."""
    headers = {"Idempotency-Key": idempotency_key or str(uuid4())}
    return client.post("/posts", json={"text": "A thought"} | fields, headers=headers)
