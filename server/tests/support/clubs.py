from tests.support.clients import create_client


def get_membership(club, user):
    return create_client(user).get(f"/clubs/{club.id}").json["membership"]


def get_event(event, user):
    return create_client(user).get(f"/events/{event.id}").json


def send_rsvp(client, event, answer="going"):
    return client.put(f"/events/{event.id}/rsvp", json={"answer": answer})
