from tests.factories.readings import list_option_ids
from tests.support.chat import ChatClient


def send_votes(client, poll, *option_indexes):
    option_ids = list_option_ids(poll)
    body = {"optionIds": [option_ids[index] for index in option_indexes]}
    return client.put(f"/polls/{poll.id}/votes", json=body)


def get_chat_poll(user, club):
    """Return the poll of the club's first message."""
    return ChatClient(user, club).join_channel()["items"][0]["poll"]


def list_vote_counts(poll_json):
    return [option["voteCount"] for option in poll_json["options"]]
