from derkenar.errors.common import ApiError


class SelfFollowError(ApiError):
    status = 422
    code = "self_follow"
    message = "userId must differ from the signed-in user's id"
