from derkenar.errors.common import ApiError


class ContentRemovedError(ApiError):
    status = 409
    code = "content_removed"
    message = "Content that a moderator removed cannot be edited, liked or commented on"


class PostAlreadyPublishedError(ApiError):
    status = 409
    code = "post_already_published"
    message = "The Idempotency-Key belongs to a post that was deleted or has another clubId"
