from uuid import uuid4

from tests.support.clients import connect_socket, create_client, create_token


def list_notifications(user):
    return create_client(user).get_all_items("/notifications")


def list_notification_kinds(user):
    return [notification["kind"] for notification in list_notifications(user)]


def connect_push_device(user, device_token=None):
    """Return the socket of a registered device; pushes arrive as `push:message`."""
    token = create_token(user)
    body = {"token": device_token or uuid4().hex, "platform": "ios"}
    create_client(token=token).post("/devices", json=body)
    return connect_socket(token=token)
