from celery import shared_task

from derkenar.services.video import expiry, tickets


@shared_task
def expire_call_state() -> None:
    expiry.disconnect_stale_participants()
    expiry.end_idle_calls()
    tickets.delete_expired_tickets()
