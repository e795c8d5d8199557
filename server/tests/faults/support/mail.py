import asyncio
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from derkenar.database import commit_transaction
from derkenar.services.mail import queue_mail
from tests.factories.users import create_user
from tests.support.mail import MailServer


class UnreliableMailServer(MailServer):
    """While `is_hanging`, it reads a mail but neither accepts it nor answers."""

    def __init__(self, port):
        super().__init__()
        self.controller = Controller(self, hostname="127.0.0.1", port=port)
        self.is_hanging = False
        self.unanswered_count = 0

    async def handle_DATA(self, *arguments):  # noqa: N802  # aiosmtpd's hook name.
        if self.is_hanging:
            self.unanswered_count += 1
            await asyncio.Event().wait()
        return await super().handle_DATA(*arguments)

    def list_subjects(self):
        return sorted(message["Subject"] for message in self.messages)


@contextmanager
def run_mail_server(port):
    server = UnreliableMailServer(port)
    server.controller.start()
    try:
        yield server
    finally:
        server.controller.stop()


def queue_mails(*subjects):
    user = create_user()
    for subject in subjects:
        queue_mail(user, subject, "Body")
    commit_transaction()
