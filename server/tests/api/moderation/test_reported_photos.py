from functools import partial

import pytest

from derkenar.extensions import db
from derkenar.models.post import Post
from derkenar.services.posts import delete_post
from tests.factories.media import upload_photo
from tests.factories.moderation import build_report_body, create_report_group
from tests.factories.posts import publish_post
from tests.support.clients import create_client
from tests.support.database import commit_while_blocking


@pytest.fixture
def photo(client):
    return upload_photo(client).json


@pytest.fixture
def post(client, photo):
    return db.session.get_one(Post, publish_post(client, photoKeys=[photo["key"]]).json["id"])


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_removal_covers_a_photo_detached_after_the_report(moderator, client, photo, post, method):
    group = create_report_group(post)
    client.open(f"/posts/{post.id}", method=method, json={"photoKeys": []})

    moderator.decide_group(group.id, "remove")

    assert client.get(photo["url"]).status_code == 404


def test_report_during_the_deletion_of_its_post_is_stored(user, reporter, post):
    send_report = partial(create_client(reporter).post, "/reports", json=build_report_body(post))
    delete_post(user, post.id)

    assert commit_while_blocking(send_report).status_code == 201
