from celery import shared_task

from derkenar.services import sessions


@shared_task
def delete_expired_sessions() -> None:
    sessions.delete_expired_sessions()
