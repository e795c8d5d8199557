from celery import shared_task

from derkenar.services.imports import shelf_imports, shelf_job


@shared_task
def process_shelf_imports() -> None:
    shelf_job.process_shelf_imports()


@shared_task
def delete_expired_shelf_imports() -> None:
    shelf_imports.delete_expired_shelf_imports()
