import email
import email.policy
import socket

from aiosmtpd.controller import Controller

from derkenar.database import commit_transaction
from derkenar.services.mail import send_due_mail


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


class MailServer:
    """An SMTP server on loopback that records what it receives."""

    def __init__(self):
        self.messages = []
        self.controller = Controller(self, hostname="127.0.0.1", port=find_free_port())

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # aiosmtpd's hook name.
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def receive_due_mail(self):
        """Run the mail task and return every message received so far."""
        send_due_mail()
        commit_transaction()
        return self.messages
