from celery import shared_task

from derkenar.services.account import codes


@shared_task
def delete_expired_codes() -> None:
    codes.delete_expired_codes()
