from derkenar.errors.common import ApiError


class VideoUnavailableError(ApiError):
    status = 503
    code = "video_unavailable"
    message = "The media server is not configured or does not answer"


class VideoTicketInvalidError(ApiError):
    status = 401
    code = "video_ticket_invalid"
    message = "The ticket is unknown, expired or already used"


class VideoNotOpenError(ApiError):
    status = 403
    code = "video_not_open"
    message = "The room opens 15 minutes before startsAt"


class VideoClosedError(ApiError):
    status = 403
    code = "video_closed"
    message = "The event is past endsAt, cancelled or not online"


class VideoRsvpRequiredError(ApiError):
    status = 403
    code = "video_rsvp_required"
    message = "An event with a capacity admits only those going and the club's admins"


class CallEndedError(ApiError):
    status = 409
    code = "call_ended"
    message = "The call has ended"


class CallFullError(ApiError):
    status = 409
    code = "call_full"
    message = "The call has reached its participant limit"


class CallNotJoinedError(ApiError):
    status = 409
    code = "call_not_joined"
    message = "This event requires an earlier call:join on the same socket"


class CallJoinedElsewhereError(ApiError):
    status = 409
    code = "call_joined_elsewhere"
    message = "A newer socket of the same user has joined the call"


class RemovedFromCallError(ApiError):
    status = 403
    code = "removed_from_call"
    message = "A club admin removed the user from this call"


class BlockedUserInCallError(ApiError):
    status = 409
    code = "blocked_user_in_call"
    message = "A blocked user is in the call; set acceptsBlockedUsers to join"
