from datetime import timedelta

import time_machine

from derkenar.utils.clock import get_current_time

SEED_START_TIME = get_current_time()


def rewind_clock(*, days: float = 0, hours: float = 0, minutes: float = 0) -> time_machine.travel:
    """Return a context in which services run that long before the start of the seed."""
    age = timedelta(days=days, hours=hours, minutes=minutes)
    return time_machine.travel(SEED_START_TIME - age)
