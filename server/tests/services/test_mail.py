import socket
from datetime import timedelta

import pytest

from derkenar.database import commit_transaction
from derkenar.models.mail import OutgoingMail
from derkenar.services.mail import queue_mail, send_due_mail
from derkenar.utils.clock import get_current_time
from tests.factories.users import create_user
from tests.support.database import count_rows


def queue_test_mail(subject="Buluşma"):
    queue_mail(create_user(email="elif@example.com"), subject, "Perşembe günü")
    commit_transaction()


def send_to_unresponsive_server(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.MonkeyPatch.context() as patch:
        patch.setattr(settings, "mail_port", listener.getsockname()[1])
        patch.setattr("derkenar.integrations.mail.SMTP_TIMEOUT_SECONDS", 0.05)
        send_due_mail()


def test_queued_mail_is_sent_once(mail_server):
    queue_test_mail()
    mail_server.receive_due_mail()

    [message] = mail_server.receive_due_mail()

    assert (message["To"], message["Subject"]) == ("elif@example.com", "Buluşma")
    assert message.get_content().strip() == "Perşembe günü"


def test_line_break_in_a_subject_adds_no_header(mail_server):
    queue_test_mail("Hello\r\nBcc: other@example.com")

    [message] = mail_server.receive_due_mail()

    assert (message["Subject"], message["Bcc"]) == ("Hello Bcc: other@example.com", None)


def test_mail_is_retried_after_the_server_times_out(mail_server, settings, time_machine):
    queue_test_mail()
    send_to_unresponsive_server(settings)

    time_machine.move_to(get_current_time() + timedelta(minutes=1))

    assert len(mail_server.receive_due_mail()) == 1


def test_mail_stays_queued_when_the_server_offers_no_tls(mail_server, settings, monkeypatch):
    monkeypatch.setattr(settings, "mail_use_tls", True)
    queue_test_mail()

    assert (mail_server.receive_due_mail(), count_rows(OutgoingMail)) == ([], 1)
