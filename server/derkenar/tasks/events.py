from celery import shared_task

from derkenar.services.events import reminders


@shared_task
def send_event_reminders() -> None:
    reminders.send_due_reminders()
