import errno
from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
from fsspec.implementations.local import LocalFileSystem
from PIL import ExifTags, Image

from derkenar.extensions import db
from derkenar.models.media import Media
from tests.factories.media import encode_image, upload_photo
from tests.factories.rows import save_row
from tests.support.clients import create_client, get_error
from tests.support.database import count_rows

MEBIBYTE = 1024 * 1024


def download_image(url):
    return Image.open(BytesIO(create_client().get(url).data))


def test_upload_stores_a_full_and_a_feed_size(client):
    photo = upload_photo(client, encode_image((4096, 2048))).json

    assert (photo["width"], photo["height"]) == (2048, 1024)
    assert download_image(photo["url"]).size == (2048, 1024)
    assert download_image(photo["feedUrl"]).size == (1080, 540)


def test_upload_does_not_enlarge_a_small_image(client):
    photo = upload_photo(client, encode_image((64, 48))).json

    assert download_image(photo["feedUrl"]).size == (64, 48)


def test_upload_turns_the_image_upright(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = upload_photo(client, encode_image((64, 48), exif=exif)).json

    assert (photo["width"], photo["height"]) == (48, 64)


def test_upload_removes_all_metadata(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "secret"}
    content = encode_image(exif=exif, comment="secret", xmp=b"secret", icc_profile=b"secret")

    photo = upload_photo(client, content).json

    assert content.count(b"secret") == 4
    assert b"secret" not in client.get(photo["url"]).data


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "P", (255, 0, 0), (255, 0, 0)),
        ("PNG", "I;16", 32768, (128, 128, 128)),
        ("JPEG", "L", 128, (128, 128, 128)),
        ("JPEG", "CMYK", (255, 0, 0, 0), (0, 255, 255)),
    ],
)
def test_upload_converts_each_color_mode(client, image_format, mode, color, expected):
    photo = upload_photo(client, encode_image((8, 8), image_format, mode, color)).json

    assert download_image(photo["url"]).getpixel((4, 4)) == pytest.approx(expected, abs=3)


def test_upload_accepts_a_multi_picture_jpeg(client):
    second_frame = Image.new("RGB", (8, 8))
    content = encode_image(image_format="MPO", save_all=True, append_images=[second_frame])

    assert upload_photo(client, content).status_code == 201


def test_upload_accepts_exactly_ten_megabytes(client):
    assert upload_photo(client, encode_image().ljust(10 * MEBIBYTE, b"\0")).status_code == 201


@pytest.mark.parametrize("byte_count", [10 * MEBIBYTE + 1, 11 * MEBIBYTE])
def test_upload_refuses_more_than_ten_megabytes(client, byte_count):
    response = upload_photo(client, encode_image().ljust(byte_count, b"\0"))

    assert get_error(response) == (413, "photo_too_large")


@pytest.mark.parametrize("edge_px", [7100, 14000])
def test_upload_refuses_more_than_fifty_megapixels(client, edge_px):
    response = upload_photo(client, encode_image((edge_px, edge_px), "PNG", "1", 0))

    assert get_error(response) == (422, "photo_resolution_too_high")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_upload_refuses_a_truncated_image(client, image_format):
    content = encode_image((800, 600), image_format)

    response = upload_photo(client, content[: len(content) // 2])

    assert get_error(response) == (422, "photo_corrupt")


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", encode_image(image_format="GIF")], ids=["empty", "svg", "gif"]
)
def test_upload_refuses_other_formats(client, content):
    assert get_error(upload_photo(client, content)) == (422, "photo_format_unsupported")


def test_upload_requires_a_file(client):
    assert get_error(client.post("/media", data={"file": "text"})) == (422, "invalid_input")


def test_upload_reports_a_full_disk(client, monkeypatch):
    def raise_disk_full(*_arguments, **_options):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(LocalFileSystem, "open", raise_disk_full)

    assert get_error(upload_photo(client)) == (507, "media_storage_full")
    assert count_rows(Media) == 0


def test_download_is_cached_privately(client):
    response = create_client().get(upload_photo(client).json["url"])

    assert response.mimetype == "image/jpeg"
    assert response.cache_control.private


def test_download_requires_a_signature(client):
    key = upload_photo(client).json["key"]

    assert client.get(f"/media/{key}").status_code == 404


def test_download_refuses_the_signature_of_another_photo(client):
    first, second = upload_photo(client).json, upload_photo(client).json

    assert client.get(first["url"].replace(first["key"], second["key"])).status_code == 404


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 200), (15, 404)])
def test_url_expires_after_one_to_two_weeks(client, time_machine, day_count, expected_status):
    url = upload_photo(client).json["url"]

    time_machine.move_to(datetime.now(UTC) + timedelta(days=day_count))

    assert client.get(url).status_code == expected_status


def test_restricting_a_photo_invalidates_its_urls(client):
    photo = upload_photo(client).json
    media = db.session.get(Media, photo["key"])

    media.is_restricted = True
    save_row(media)

    assert client.get(photo["url"]).status_code == 404
