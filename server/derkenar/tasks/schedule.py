"""Periodic tasks. Each one polls PostgreSQL for due rows, so a lost run loses no work."""

from datetime import timedelta

from derkenar.tasks import (
    account,
    books,
    events,
    mail,
    media,
    moderation,
    readings,
    sessions,
    shelf_imports,
    video,
)

TASK_INTERVALS = [
    (account.delete_expired_codes, timedelta(hours=1)),
    (books.refresh_search_popularity, timedelta(minutes=15)),
    (events.send_event_reminders, timedelta(seconds=30)),
    (mail.send_due_mail, timedelta(seconds=2)),
    (media.purge_unattached_media, timedelta(hours=1)),
    (moderation.clear_expired_suspensions, timedelta(hours=1)),
    (readings.publish_poll_results, timedelta(seconds=5)),
    (readings.send_checkpoint_reminders, timedelta(minutes=1)),
    (sessions.delete_expired_sessions, timedelta(hours=1)),
    (shelf_imports.process_shelf_imports, timedelta(seconds=1)),
    (shelf_imports.delete_expired_shelf_imports, timedelta(hours=1)),
    (video.expire_call_state, timedelta(seconds=30)),
]
