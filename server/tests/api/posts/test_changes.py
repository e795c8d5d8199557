import pytest

from derkenar.models.base import ContentState
from derkenar.models.post import Like
from tests.factories.books import create_book
from tests.factories.media import create_media, upload_photo
from tests.factories.posts import create_comment, create_post, create_review, publish_post
from tests.factories.users import create_suspended_user, create_user
from tests.support.clients import create_client, get_error
from tests.support.database import count_rows, reload_row


def test_update_marks_the_post_as_edited(user, client):
    updated = client.patch(f"/posts/{create_post(user).id}", json={"text": "Revised"}).json

    assert updated["text"] == "Revised"
    assert updated["editedAt"] is not None


def test_update_without_a_change_leaves_no_edited_mark(user, client):
    post = create_post(user)

    updated = client.patch(f"/posts/{post.id}", json={"text": post.text, "photoKeys": []}).json

    assert updated["editedAt"] is None


def test_update_keeps_omitted_fields(user, client):
    fields = {"photoKeys": [create_media(user).key], "bookId": str(create_book().id)}
    post = publish_post(client, **fields).json

    updated = client.patch(f"/posts/{post['id']}", json={"isSpoiler": True}).json

    assert {name: updated[name] for name in fields} == fields


def test_update_replaces_photos(user, client):
    first, second, third = (create_media(user).key for _ in range(3))
    post = publish_post(client, photoKeys=[first, second]).json

    updated = client.patch(f"/posts/{post['id']}", json={"photoKeys": [third, first]}).json

    assert updated["photoKeys"] == [third, first]


def test_update_refuses_the_media_key_of_another_user(user, client):
    body = {"photoKeys": [create_media(create_user()).key]}

    response = client.patch(f"/posts/{create_post(user).id}", json=body)

    assert get_error(response) == (422, "media_not_found")


def test_update_cannot_clear_the_book_of_a_review(user, client):
    review = create_review(user, create_book())

    response = client.patch(f"/posts/{review.id}", json={"bookId": None})

    assert list(response.json["fields"]) == ["bookId"]


def test_update_refuses_a_removed_post(user, client):
    post = create_post(user, state=ContentState.REMOVED)

    response = client.patch(f"/posts/{post.id}", json={"text": "Revised"})

    assert get_error(response) == (409, "content_removed")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_author_changes_a_post(client, method):
    post = create_post(create_user())

    response = client.open(f"/posts/{post.id}", method=method, json={"text": "Revised"})

    assert get_error(response) == (403, "forbidden")


def test_deleted_post_is_not_found(user, client):
    post = create_post(user)

    client.delete(f"/posts/{post.id}")

    assert client.get(f"/posts/{post.id}").status_code == 404


def test_delete_erases_text_comments_and_likes(user, client):
    post = create_post(user)
    comment = create_comment(post, create_user())
    client.put(f"/posts/{post.id}/like")

    client.delete(f"/posts/{post.id}")

    assert (reload_row(post).text, reload_row(comment).text) == ("", "")
    assert count_rows(Like) == 0


def test_delete_can_be_repeated(user, client):
    post = create_post(user)
    client.delete(f"/posts/{post.id}")

    assert client.delete(f"/posts/{post.id}").status_code == 204


def test_suspended_author_can_delete_a_post():
    user = create_suspended_user()

    assert create_client(user).delete(f"/posts/{create_post(user).id}").status_code == 204


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_detached_photo_is_no_longer_served(client, method):
    photo = upload_photo(client).json
    post = publish_post(client, photoKeys=[photo["key"]]).json

    client.open(f"/posts/{post['id']}", method=method, json={"photoKeys": []})

    assert client.get(photo["url"]).status_code == 404


def test_delete_keeps_a_photo_that_another_post_shows(client):
    photo = upload_photo(client).json
    post, _ = (publish_post(client, photoKeys=[photo["key"]]).json for _ in range(2))

    client.delete(f"/posts/{post['id']}")

    assert client.get(photo["url"]).status_code == 200
