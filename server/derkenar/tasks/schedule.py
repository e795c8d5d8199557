"""Periodic tasks. Each one polls PostgreSQL for due rows, so a lost run loses no work."""

from datetime import timedelta

from derkenar.tasks import sessions

TASK_INTERVALS = [
    (sessions.delete_expired_sessions, timedelta(hours=1)),
]
