"""Mail is a row first, so it survives a restart and a mail server outage."""

import logging
from datetime import timedelta

from sqlalchemy import func, select

from derkenar.database import commit_transaction
from derkenar.extensions import db
from derkenar.integrations.mail import send_mail
from derkenar.models.mail import OutgoingMail
from derkenar.models.user import User
from derkenar.utils.clock import get_current_time

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=30)
DELIVERY_DEADLINE = timedelta(days=3)

logger = logging.getLogger(__name__)


def queue_mail(user: User, subject: str, body: str, recipient: str | None = None) -> None:
    """Queue a plain-text mail to `recipient`, by default the user's own address."""
    db.session.add(
        OutgoingMail(
            user_id=user.id,
            recipient=recipient or user.email,
            # A subject can hold users' text, and a header cannot hold a line break.
            subject=" ".join(subject.split()),
            body=body,
        )
    )


def send_due_mail() -> None:
    """Send due mail, one transaction each, until none is left or one fails."""
    while mail := claim_due_mail():
        is_delivered = attempt_delivery(mail)
        commit_transaction()
        if not is_delivered:
            return


def claim_due_mail() -> OutgoingMail | None:
    # One sender at a time, so a mail server that hangs occupies only one worker process.
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext("mail")))):
        return None
    return db.session.scalar(
        select(OutgoingMail)
        .where(OutgoingMail.due_at <= get_current_time())
        .order_by(OutgoingMail.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def attempt_delivery(mail: OutgoingMail) -> bool:
    try:
        send_mail(mail.recipient, mail.subject, mail.body)
    except (OSError, UnicodeError) as error:
        logger.warning("Delivery of mail %s failed with %s", mail.id, type(error).__name__)
        schedule_retry(mail)
        return False
    db.session.delete(mail)
    return True


def schedule_retry(mail: OutgoingMail) -> None:
    now = get_current_time()
    if now - mail.created_at > DELIVERY_DEADLINE:
        logger.error("Mail %s dropped after %d attempts", mail.id, mail.attempt_count + 1)
        db.session.delete(mail)
        return
    mail.attempt_count += 1
    mail.due_at = now + min(FIRST_RETRY_DELAY * mail.attempt_count**2, MAX_RETRY_DELAY)
