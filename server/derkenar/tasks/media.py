from celery import shared_task

from derkenar.services.media import purge


@shared_task
def purge_unattached_media() -> None:
    purge.purge_unattached_media()
