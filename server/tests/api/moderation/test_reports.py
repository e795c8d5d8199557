from datetime import timedelta
from functools import partial

import pytest

from derkenar.models.club import ClubVisibility
from derkenar.models.report import Report
from derkenar.utils.clock import get_current_time
from tests.factories.chat import create_conversation, create_message
from tests.factories.clubs import add_member, add_request, create_club
from tests.factories.moderation import build_report_body, create_report_group, send_report
from tests.factories.posts import create_comment, create_post
from tests.factories.users import create_block, create_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows
from tests.support.notifications import list_notification_kinds


def test_report_is_open(reporter, post):
    response = send_report(reporter, post, note="Again")

    assert response.status_code == 201
    assert response.json.items() >= {"state": "open", "note": "Again"}.items()


def test_repeat_is_ignored_and_says_so(reporter, post):
    responses = [send_report(reporter, post), send_report(reporter, post, reason="spam")]

    assert [response.json["alreadyReported"] for response in responses] == [False, True]
    assert count_rows(Report) == 1


@pytest.mark.parametrize("fields", [{"reason": "flagged_term"}, {"note": "a" * 501}])
def test_invalid_report_returns_422(reporter, post, fields):
    assert get_error(send_report(reporter, post, **fields)) == (422, "invalid_input")


def test_own_content_cannot_be_reported(author, post):
    assert get_error(send_report(author, post)) == (422, "invalid_input")


@pytest.fixture
def reporter_at_limit(reporter, author, post):
    for target in [post, *(create_post(author) for _ in range(19))]:
        create_report_group(target, reporter)
    return reporter


def test_report_over_the_limit_returns_429(reporter_at_limit, author):
    response = send_report(reporter_at_limit, author)

    assert get_error(response) == (429, "report_limit_reached")
    assert int(response.headers["Retry-After"]) > 23 * 3600


def test_repeat_is_answered_at_the_limit(reporter_at_limit, post):
    assert send_report(reporter_at_limit, post).json["alreadyReported"] is True


def test_limit_ends_after_24_hours(reporter_at_limit, author, time_machine):
    time_machine.move_to(get_current_time() + timedelta(hours=24))

    assert send_report(reporter_at_limit, author).status_code == 201


def test_concurrent_reports_stop_at_the_limit(reporter, author):
    bodies = [build_report_body(create_post(author)) for _ in range(24)]
    client = create_client(reporter)

    run_concurrently([partial(client.post, "/reports", json=body) for body in bodies])

    assert count_rows(Report) == 20


@pytest.mark.parametrize("is_reporter_the_blocker", [True, False])
def test_earlier_content_is_reportable_after_a_block(
    reporter, author, post, is_reporter_the_blocker
):
    message = create_message(author, create_conversation(author, reporter))
    targets = [author, post, create_comment(post, author), message]
    create_block(*((reporter, author) if is_reporter_the_blocker else (author, reporter)))

    assert {send_report(reporter, target).status_code for target in targets} == {201}


def test_post_written_after_a_block_is_not_reportable(reporter, author):
    create_block(author, reporter)

    assert get_error(send_report(reporter, create_post(author))) == (404, "not_found")


def test_club_admin_reports_a_message_written_after_a_block(reporter, author):
    club = create_club(reporter)
    create_block(add_member(club, author), reporter)

    assert send_report(reporter, create_message(author, club)).status_code == 201


def test_message_between_other_users_is_not_reportable(reporter, author):
    message = create_message(author, create_conversation(author, create_user()))

    assert get_error(send_report(reporter, message)) == (404, "not_found")


def create_club_content(club, author):
    post = create_post(author, club_id=club.id, is_members_only=True)
    return [post, create_comment(post, author), create_message(author, club)]


def test_requester_cannot_report_club_content(reporter, author):
    club = create_club(author, visibility=ClubVisibility.APPROVAL)
    targets = create_club_content(club, author)
    add_request(club, reporter)

    assert {send_report(reporter, target).status_code for target in targets} == {404}


def test_former_member_reports_content_from_before_leaving(reporter, author):
    club = create_club(author)
    add_member(club, reporter)
    targets = create_club_content(club, author)
    create_client(reporter).delete(f"/clubs/{club.id}/membership")

    assert {send_report(reporter, target).status_code for target in targets} == {201}


def test_former_member_cannot_report_content_from_after_leaving(reporter, author):
    club = create_club(author)
    create_client(add_member(club, reporter)).delete(f"/clubs/{club.id}/membership")
    targets = create_club_content(club, author)

    assert {send_report(reporter, target).status_code for target in targets} == {404}


def test_lookup_of_a_blocker_returns_only_id_and_handle(reporter, author):
    create_block(author, reporter)

    response = create_client(reporter).get(f"/reports/user-lookup?handle={author.handle}")

    assert response.json == {"id": str(author.id), "handle": author.handle}


@pytest.mark.parametrize(
    ("decision", "expected_kind"), [("dismiss", "report_dismissed"), ("remove", "report_actioned")]
)
def test_reporter_is_notified_of_the_outcome(moderator, reporter, post, decision, expected_kind):
    moderator.decide_group(create_report_group(post, reporter).id, decision)

    assert list_notification_kinds(reporter) == [expected_kind]


@pytest.mark.parametrize("path", ["/me/sanctions", "/notifications", "/me/export"])
def test_author_never_learns_the_reporter(moderator, reporter, author, post, path):
    moderator.decide_group(create_report_group(post, reporter, note="Private note").id, "remove")

    response = create_client(author).get(path)

    assert response.status_code == 200
    assert str(reporter.id) not in response.text
    assert "Private note" not in response.text
