import sys
from functools import partial

import pytest
from s3fs import S3FileSystem

from derkenar.models.media import Media
from tests.factories.media import encode_image
from tests.factories.users import PASSWORD, create_user
from tests.faults.support.services import suspend_process
from tests.faults.support.waiting import wait_for_port
from tests.support.clients import create_token, run_concurrently
from tests.support.database import count_rows
from tests.support.mail import find_free_port
from tests.support.processes import run_api_server, run_process

S3_PORT = find_free_port()
S3_ENDPOINT_URL = f"http://127.0.0.1:{S3_PORT}"
S3_ENVIRONMENT = [
    f"AWS_ENDPOINT_URL={S3_ENDPOINT_URL}",
    "AWS_ACCESS_KEY_ID=test",
    "AWS_SECRET_ACCESS_KEY=test",
    "AWS_EC2_METADATA_DISABLED=true",
    "no_proxy=127.0.0.1",
]


@pytest.fixture
def s3_process(settings):
    command = [sys.executable, "-m", "moto.server", "--host", "127.0.0.1", "--port", str(S3_PORT)]
    with run_process(["env", *S3_ENVIRONMENT, *command], settings) as process:
        wait_for_port(S3_PORT)
        yield process


@pytest.fixture
def s3_filesystem(s3_process, monkeypatch):
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    filesystem = S3FileSystem(endpoint_url=S3_ENDPOINT_URL, key="test", secret="test")
    filesystem.call_s3("create_bucket", Bucket="derkenar")
    return filesystem


@pytest.fixture(scope="module")
def s3_api_server(app, settings):
    s3_settings = settings.model_copy(update={"media_storage_url": "s3://derkenar/media"})
    with run_api_server(s3_settings, command_prefix=["env", *S3_ENVIRONMENT]) as server:
        yield server


@pytest.fixture
def token():
    return create_token(create_user())


def upload_photo(server, token):
    return server.send_request("POST", "/media", token, files={"file": encode_image()})


def download_photo(server, photo):
    return server.send_request("GET", photo["url"].removeprefix("http://localhost"))


@pytest.mark.usefixtures("s3_filesystem")
def test_s3_serves_concurrent_uploads_and_downloads(s3_api_server, token):
    uploads = run_concurrently([partial(upload_photo, s3_api_server, token)] * 20)

    downloads = run_concurrently(
        [partial(download_photo, s3_api_server, upload.json()) for upload in uploads]
    )

    assert {download.headers["Content-Type"] for download in downloads} == {"image/jpeg"}


def test_account_deletion_removes_s3_objects(s3_api_server, s3_filesystem, token):
    upload_photo(s3_api_server, token).raise_for_status()

    s3_api_server.send_request("DELETE", "/me", token, json={"password": PASSWORD})

    assert s3_filesystem.find("derkenar") == []


@pytest.mark.usefixtures("s3_filesystem")
def test_hanging_s3_fails_only_photo_requests(s3_api_server, s3_process, token):
    photo = upload_photo(s3_api_server, token).json()
    calls = [
        *[partial(upload_photo, s3_api_server, token)] * 12,
        partial(download_photo, s3_api_server, photo),
        partial(s3_api_server.send_request, "GET", "/feed", token),
    ]

    with suspend_process(s3_process):
        *photo_responses, feed_response = run_concurrently(calls)

    assert {response.status_code for response in photo_responses} == {503}
    assert feed_response.status_code == 200


def test_unreachable_s3_returns_503(s3_api_server, token):
    response = upload_photo(s3_api_server, token)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert count_rows(Media) == 0


@pytest.mark.skipif(sys.platform != "linux", reason="Mount namespaces exist only on Linux")
def test_full_disk_fails_only_uploads(settings, token):
    # Room for two of a photo's three files, in a mount that only this server sees.
    script = 'mount -t tmpfs -o nr_blocks=2 tmpfs "$MEDIA_STORAGE_URL" && exec "$@"'
    command_prefix = ["unshare", "--map-root-user", "--mount", "sh", "-c", script, "sh"]

    with run_api_server(settings, command_prefix=command_prefix) as server:
        upload = upload_photo(server, token)
        update = server.send_request("PATCH", "/me", token, json={"bio": "A reader"})

    assert (upload.status_code, upload.json()["code"]) == (507, "media_storage_full")
    assert update.status_code == 200
    assert count_rows(Media) == 0
