from functools import partial

import pytest

from derkenar.models.moderation import Sanction
from tests.factories.books import create_book
from tests.factories.chat import create_conversation, create_message
from tests.factories.moderation import build_report_body, create_report_group, create_sanction
from tests.factories.posts import create_comment, create_post
from tests.factories.users import create_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows, record_statements, reload_row
from tests.support.moderation import ModeratorClient


def test_reports_of_one_target_form_a_group_with_the_most_severe_reason(moderator, post):
    for reason in "spam", "racism", "other":
        create_report_group(post, reason=reason)

    [group] = moderator.list_groups()

    assert (group["reportCount"], group["reason"]) == (3, "racism")


def test_concurrent_first_reports_share_one_group(moderator, post):
    body = build_report_body(post)
    clients = [create_client(create_user()) for _ in range(5)]

    run_concurrently([partial(client.post, "/reports", json=body) for client in clients])

    assert [group["reportCount"] for group in moderator.list_groups()] == [5]


def test_queue_lists_the_most_severe_and_then_the_oldest_first(moderator, author):
    for reason in "spam", "misogyny", "other", "bullying":
        create_report_group(create_post(author), reason=reason)

    reasons = [group["reason"] for group in moderator.list_groups(limit=1)]

    assert reasons == ["misogyny", "bullying", "other", "spam"]


def test_queue_filters_by_reason(moderator, author, post):
    create_report_group(post, reason="spam")
    create_report_group(author)

    assert [group["targetType"] for group in moderator.list_groups(reason="spam")] == ["post"]


def test_group_counts_the_unreversed_sanctions_of_its_author(moderator, author, post):
    create_sanction(create_post(author))
    create_sanction(create_post(author), "suspend_temporarily")
    moderator.reverse_sanction(create_sanction(create_post(author)))
    create_report_group(post)

    record = moderator.list_groups()[0]["authorRecord"]

    assert record.items() >= {"removalCount": 1, "suspensionCount": 1, "isSuspended": True}.items()


def test_user_group_shows_their_latest_message_to_the_reporter(moderator, reporter, author):
    conversation = create_conversation(author, reporter)
    for text in "Hello", "A threat":
        create_message(author, conversation, text)
    create_report_group(author, reporter)

    [group] = moderator.list_groups()

    assert group["latestToReporter"]["text"] == "A threat"


def test_one_decision_closes_the_group(moderator, post):
    create_report_group(post)
    group = create_report_group(post)

    moderator.decide_group(group.id, "dismiss")

    assert moderator.list_groups() == []
    assert moderator.http.get("/moderation/queue-counts").json["groupCount"] == 0


def test_report_after_a_dismissal_opens_a_new_group(moderator, post):
    moderator.decide_group(create_report_group(post).id, "dismiss")

    create_report_group(post)

    assert [group["reportCount"] for group in moderator.list_groups()] == [1]


def test_concurrent_decisions_give_one_success(author, post):
    group_id = create_report_group(create_comment(post, author)).id
    decisions = [partial(ModeratorClient().decide_group, group_id, "remove") for _ in range(4)]

    responses = run_concurrently(decisions)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert (count_rows(Sanction), reload_row(post).comment_count) == (1, 0)


def test_retried_decision_returns_the_first_result(moderator, post):
    group_id = create_report_group(post).id

    responses = [moderator.decide_group(group_id, "remove") for _ in range(2)]

    assert responses[1].json == responses[0].json
    assert moderator.list_audit_actions() == ["content_removed"]


def test_moderator_cannot_see_or_decide_their_own_case(moderator):
    group = create_report_group(create_post(moderator.user))

    assert moderator.list_groups() == []
    assert get_error(moderator.decide_group(group.id, "dismiss")) == (404, "not_found")


@pytest.mark.parametrize(
    ("decision", "remove_content", "expected_actions"),
    [
        ("dismiss", True, {"reports_dismissed"}),
        ("remove", True, {"content_removed"}),
        ("suspend_temporarily", False, {"user_suspended"}),
        ("suspend_permanently", True, {"content_removed", "user_suspended"}),
    ],
)
def test_decision_is_audited(moderator, post, decision, remove_content, expected_actions):
    moderator.decide_group(create_report_group(post).id, decision, removeContent=remove_content)

    assert set(moderator.list_audit_actions()) == expected_actions


@pytest.mark.parametrize(
    ("method", "resource", "field", "expected_action"),
    [
        ("PUT", "work", "bookId", "editions_joined"),
        ("DELETE", "work", "bookId", "edition_split"),
        ("PUT", "merge", "targetBookId", "books_merged"),
    ],
)
def test_catalog_action_is_audited(moderator, book, method, resource, field, expected_action):
    body = {field: create_book(title="Aylak Adam").id}

    moderator.http.open(f"/moderation/books/{book.id}/{resource}", method=method, json=body)

    assert moderator.list_audit_actions() == [expected_action]


@pytest.mark.parametrize("path", ["/moderation/report-groups", "/moderation/audit-entries"])
def test_list_runs_one_statement_besides_authentication(moderator, author, path):
    for _ in range(3):
        create_report_group(create_post(author))
        create_sanction(create_post(author))

    with record_statements() as statements:
        response = moderator.http.get(path)

    assert (len(response.json["items"]), len(statements)) == (3, 2)
