from derkenar.errors.common import ApiError


class EventFullError(ApiError):
    status = 409
    code = "event_full"
    message = "Event full"


class EventCancelledError(ApiError):
    status = 409
    code = "event_cancelled"
    message = "The event is cancelled"


class EventEndedError(ApiError):
    status = 409
    code = "event_ended"
    message = "The event has ended"


class CapacityTooLowError(ApiError):
    status = 409
    code = "capacity_too_low"
    message = "capacity must not be less than goingCount"
