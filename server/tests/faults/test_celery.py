import os
import signal

import pytest

from derkenar.models.book import Book
from derkenar.models.mail import OutgoingMail
from derkenar.models.shelf import ShelfEntry
from derkenar.services.imports.shelf_job import BATCH_ROW_COUNT
from tests.factories.books import build_book, store_books
from tests.factories.users import create_user
from tests.faults.support.celery import run_celery_worker
from tests.faults.support.mail import queue_mails
from tests.faults.support.waiting import wait_until
from tests.faults.support.write_load import run_write_load
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.shelf_imports import build_csv, build_row, preview_rows, upload_file

pytestmark = pytest.mark.usefixtures("celery_scheduler")


def test_mail_in_flight_survives_a_killed_worker(settings, api_server, mail_server):
    mail_server.is_hanging = True
    queue_mails("A", "B", "C")
    with run_celery_worker(settings) as worker:
        wait_until(lambda: mail_server.unanswered_count > 0)
        with run_write_load(api_server) as load:
            os.killpg(worker.pid, signal.SIGKILL)
            worker.wait()

    mail_server.is_hanging = False
    with run_celery_worker(settings):
        wait_until(lambda: count_rows(OutgoingMail) == 0)

    assert mail_server.list_subjects() == ["A", "B", "C"]
    assert load.failures == []
    load.assert_each_write_stored_once()


def test_import_resumes_after_a_killed_worker(settings):
    user = create_user()
    client = create_client(user)
    titles = [f"Title {index}" for index in range(BATCH_ROW_COUNT * 8)]
    store_books([build_book(title=title, authors=[title]) for title in titles])
    path = preview_rows(user, *(build_row(title=title, author=title) for title in titles))
    client.put(f"{path}/confirmation")
    with run_celery_worker(settings):
        wait_until(lambda: count_rows(ShelfEntry) > 0)
    assert client.get(path).json["state"] == "applying"

    with run_celery_worker(settings):
        wait_until(lambda: client.get(path).json["state"] == "completed")

    assert count_rows(ShelfEntry) == count_rows(Book, Book.shelf_count == 1) == len(titles)


def test_hanging_mail_server_does_not_stall_other_tasks(settings, mail_server):
    user = create_user()
    client = create_client(user)
    mail_server.is_hanging = True
    queue_mails(*"ABCDEFGHIJ")

    with run_celery_worker(settings):
        wait_until(lambda: mail_server.unanswered_count > 0)
        path = f"/shelf-imports/{upload_file(user, build_csv([build_row()])).json['id']}"
        wait_until(lambda: client.get(path).json["state"] == "awaiting_confirmation")

    assert count_rows(OutgoingMail, OutgoingMail.attempt_count == 0) == 10


def test_mail_is_retried_after_the_mail_server_hangs(settings, mail_server):
    mail_server.is_hanging = True
    queue_mails("A")

    with run_celery_worker(settings):
        wait_until(lambda: mail_server.unanswered_count > 0)
        mail_server.is_hanging = False
        wait_until(lambda: count_rows(OutgoingMail) == 0)

    assert mail_server.list_subjects() == ["A"]
