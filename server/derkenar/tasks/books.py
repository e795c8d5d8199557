from celery import shared_task

from derkenar.services.books import popularity


@shared_task
def refresh_search_popularity() -> None:
    popularity.refresh_search_popularity()
