import pytest

from derkenar.models.user import UserStatus
from tests.factories.posts import create_post
from tests.factories.users import PASSWORD, create_user
from tests.support.clients import create_client
from tests.support.database import reload_row


@pytest.mark.parametrize(
    ("path", "expected_title"),
    [
        ("/rules", "Topluluk kuralları"),
        ("/rules?locale=en", "Community rules"),
        ("/rules?locale=unknown", "Topluluk kuralları"),
        ("/privacy", "Gizlilik bildirimi"),
        ("/privacy?locale=en", "Privacy notice"),
        ("/contact", "İletişim"),
        ("/contact?locale=en", "Contact"),
        ("/account-deletion", "Hesabını sil"),
        ("/account-deletion?locale=en", "Delete your account"),
    ],
)
def test_page_is_public_in_both_languages(path, expected_title):
    assert f"<h1>{expected_title}</h1>" in create_client().get(path).text


def test_page_follows_the_browser_language():
    response = create_client().get("/rules", headers={"Accept-Language": "en-GB,en;q=0.9"})

    assert '<html lang="en">' in response.text


def test_contact_page_links_to_the_operator(settings):
    assert f"mailto:{settings.operator_email}" in create_client().get("/contact").text


@pytest.mark.parametrize("path", ["posts/1", "clubs/1/members", "clubs/1?tab=chat"])
def test_link_page_opens_the_same_path_in_the_app(path):
    assert f'href="derkenar://{path}"' in create_client().get(f"/links/{path}").text


def test_link_page_escapes_its_path_and_query():
    response = create_client().get('/links/posts/"><b>?"><b>="><b>')

    assert response.status_code == 200
    assert "<b>" not in response.text


def test_deletion_form_deletes_the_account_with_its_content():
    user = create_user()
    post = create_post(user)
    form = {"email": user.email, "password": PASSWORD, "erase_content": "on"}

    create_client().post("/account-deletion", data=form)

    assert (reload_row(user).status, reload_row(post).text) == (UserStatus.DELETED, "")


@pytest.mark.parametrize("password", ["wrong", ""])
def test_deletion_form_keeps_the_account_without_the_password(password):
    user = create_user()

    response = create_client().post(
        "/account-deletion", data={"email": user.email, "password": password}
    )

    assert "E-posta ya da şifre yanlış." in response.text
    assert reload_row(user).status == UserStatus.ACTIVE


def test_deletion_form_is_rate_limited():
    form = {"email": create_user().email, "password": "wrong"}

    statuses = [create_client().post("/account-deletion", data=form).status_code for _ in range(6)]

    assert statuses == [403] * 5 + [429]
