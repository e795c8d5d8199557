from derkenar.errors.common import ApiError


class PollClosedError(ApiError):
    status = 409
    code = "poll_closed"
    message = "The poll has closed"


class PollFullError(ApiError):
    status = 409
    code = "poll_full"
    message = "The poll has the maximum number of options"


class PollNotTiedError(ApiError):
    status = 409
    code = "poll_not_tied"
    message = "optionId must be one of the tied options of a closed poll without a winner"


class NominationLimitReachedError(ApiError):
    status = 409
    code = "nomination_limit_reached"
    message = "The user has the maximum number of nominations in this poll"


class NominationHasVotesError(ApiError):
    status = 409
    code = "nomination_has_votes"
    message = "A nomination that has votes cannot be withdrawn"
