import re

from tests.factories.users import PASSWORD
from tests.support.clients import create_client

NEW_PASSWORD = "a brand new password"


def create_anonymous_client(client_address):
    client = create_client()
    client.environ_base["REMOTE_ADDR"] = client_address
    return client


def receive_code(mail_server):
    """Return the code in the newest mail."""
    return re.search(r"\d{8}", mail_server.receive_due_mail()[-1].get_content()).group()


def build_wrong_code(code):
    return "11111111" if code == "00000000" else "00000000"


def sign_in(email, password):
    return create_client().post("/auth/login", json={"email": email, "password": password})


def delete_account(user, **fields):
    return create_client(user).delete("/me", json={"password": PASSWORD} | fields)
