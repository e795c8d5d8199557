from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

import requests
from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.comment import Comment
from derkenar.models.notification import Notification
from tests.factories.posts import create_post
from tests.factories.users import create_user
from tests.faults.support.waiting import wait_until
from tests.support.clients import create_token
from tests.support.database import count_rows, reload_row

WRITER_COUNT = 8
# Below the rate limit of one user.
MAX_WRITES_PER_WRITER = 500


class WriteLoad:
    """Users who comment on one post and, like the app, retry with the same idempotency key."""

    def __init__(self, server):
        self.server = server
        self.post = create_post(create_user())
        self.path = f"/posts/{self.post.id}/comments"
        self.stop_event = Event()
        self.acknowledged_texts = []
        self.failures = []

    def write_comments(self, token):
        for _ in range(MAX_WRITES_PER_WRITER):
            if self.stop_event.is_set():
                return
            self.write_comment(token, str(uuid4()))

    def write_comment(self, token, text):
        wait_until(lambda: self.attempt_write(token, text))
        self.acknowledged_texts.append(text)

    def attempt_write(self, token, text):
        options = {"json": {"text": text}, "headers": {"Idempotency-Key": text}}
        try:
            response = self.server.send_request("POST", self.path, token, **options)
        except requests.RequestException:
            self.failures.append("network_error")
            return False
        if not response.ok:
            self.failures.append(response.json()["code"])
        return response.ok

    def wait_for_writes(self, write_count=20):
        expected_count = len(self.acknowledged_texts) + write_count
        wait_until(lambda: len(self.acknowledged_texts) >= expected_count)

    def assert_each_write_stored_once(self):
        stored_texts = db.session.scalars(select(Comment.text))
        assert sorted(stored_texts) == sorted(self.acknowledged_texts)
        assert reload_row(self.post).comment_count == len(self.acknowledged_texts)
        assert count_rows(Notification) == len(self.acknowledged_texts)


@contextmanager
def run_write_load(server):
    """Writes succeed before the block starts, and must succeed again after it ends."""
    load = WriteLoad(server)
    tokens = [create_token(create_user()) for _ in range(WRITER_COUNT)]
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(load.write_comments, token) for token in tokens]
        try:
            load.wait_for_writes()
            yield load
            load.wait_for_writes()
        finally:
            load.stop_event.set()
    for writer in writers:
        writer.result()
