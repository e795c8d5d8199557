from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest

from derkenar.database import commit_transaction
from derkenar.models.media import Media
from derkenar.services.media.purge import purge_unattached_media
from tests.factories.media import upload_photo
from tests.factories.posts import publish_post
from tests.support.clients import get_error
from tests.support.database import count_rows


@pytest.fixture
def run_purge_after(time_machine):
    def run_purge_after(hours):
        time_machine.move_to(datetime.now(UTC) + timedelta(hours=hours))
        purge_unattached_media()
        commit_transaction()

    return run_purge_after


def test_purge_deletes_an_unattached_upload_after_a_day(client, run_purge_after, settings):
    key = upload_photo(client).json["key"]

    run_purge_after(hours=25)

    assert count_rows(Media) == 0
    assert list(Path(settings.media_storage_url).rglob(f"{key}*")) == []


def test_purge_keeps_a_recent_upload(client, run_purge_after):
    url = upload_photo(client).json["url"]

    run_purge_after(hours=23)

    assert client.get(url).status_code == 200


def test_purge_keeps_media_that_any_table_refers_to(client, run_purge_after):
    publish_post(client, photoKeys=[upload_photo(client).json["key"]])
    client.patch("/me", json={"avatarKey": upload_photo(client).json["key"]})

    run_purge_after(hours=25)

    assert count_rows(Media) == 2


def test_purge_deletes_the_photos_of_a_deleted_post(client, run_purge_after):
    post = publish_post(client, photoKeys=[upload_photo(client).json["key"]]).json
    client.delete(f"/posts/{post['id']}")

    run_purge_after(hours=25)

    assert count_rows(Media) == 0


def test_attaching_a_purged_key_names_the_cause(client, run_purge_after):
    key = upload_photo(client).json["key"]
    run_purge_after(hours=25)

    assert get_error(publish_post(client, photoKeys=[key])) == (422, "media_not_found")
