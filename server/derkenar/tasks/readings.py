from celery import shared_task

from derkenar.services.polls import results
from derkenar.services.readings import reminders


@shared_task
def publish_poll_results() -> None:
    results.publish_due_results()


@shared_task
def send_checkpoint_reminders() -> None:
    reminders.send_due_reminders()
