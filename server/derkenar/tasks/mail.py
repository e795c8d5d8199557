from celery import shared_task

from derkenar.services import mail


@shared_task
def send_due_mail() -> None:
    mail.send_due_mail()
