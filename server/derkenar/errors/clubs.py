from derkenar.errors.common import ApiError


class MembersOnlyError(ApiError):
    status = 403
    code = "members_only"
    message = "Only active members of the club have access"
