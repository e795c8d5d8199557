from celery import shared_task

from derkenar.services.moderation import sanctions


@shared_task
def clear_expired_suspensions() -> None:
    sanctions.clear_expired_suspensions()
