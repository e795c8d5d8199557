from derkenar.errors.common import ApiError


class RecipientDeletedError(ApiError):
    status = 409
    code = "recipient_deleted"
    message = "The other participant of the conversation has deleted their account"


class ReplyTargetUnavailableError(ApiError):
    status = 409
    code = "reply_target_unavailable"
    message = "replyToId does not name a visible message of this channel"
