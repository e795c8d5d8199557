from collections.abc import Callable
from typing import TypeVar

import gevent
import gevent.monkey

ResultT = TypeVar("ResultT")


def run_cpu_bound(function: Callable[[], ResultT]) -> ResultT:
    """Call `function` without stalling the other requests of a gevent worker.

    Concurrent calls must not import the same module: under gevent, a thread that waits for
    another thread's import lock may never wake.
    """
    if not gevent.monkey.is_module_patched("socket"):
        return function()
    return gevent.get_hub().threadpool.apply(function)
