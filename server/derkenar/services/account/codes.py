"""Single-use codes that prove access to a mailbox."""

import hmac
import secrets
from datetime import timedelta

from limits import RateLimitItemPerDay, RateLimitItemPerHour
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from derkenar.config import get_settings
from derkenar.database import commit_transaction
from derkenar.errors.account import InvalidCodeError
from derkenar.extensions import db
from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.models.account_code import AccountCode, CodePurpose
from derkenar.models.user import User
from derkenar.schemas.account import CODE_LENGTH
from derkenar.services.account.mail_texts import CODE_FOOTERS, CODE_MAILS
from derkenar.services.mail import queue_mail
from derkenar.utils.clock import get_current_time

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
CODE_REQUEST_LIMITS = [RateLimitItemPerHour(5), RateLimitItemPerDay(10)]


def enforce_code_request_limits(purpose: CodePurpose, key: str) -> None:
    """Each new code brings new attempts, so these limits bound the guesses."""
    for limit in CODE_REQUEST_LIMITS:
        enforce_rate_limit(limit, f"code:{purpose}:{key}")


def send_code(user: User, purpose: CodePurpose, recipient: str | None = None) -> None:
    """Mail a code that replaces the user's previous one for `purpose`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "recipient": recipient or user.email,
        "code_hash": hash_code(code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(AccountCode)
        .values(user_id=user.id, purpose=purpose, **values)
        .on_conflict_do_update(constraint="pk_account_codes", set_=values)
    )
    mail = CODE_MAILS[purpose][user.locale]
    footer = CODE_FOOTERS[user.locale].format(minutes=CODE_LIFETIME_MINUTES)
    queue_mail(user, mail.subject, f"{mail.body}\n\n{code}\n\n{footer}", recipient)


def redeem_code(purpose: CodePurpose, code: str, *, owner: ColumnElement[bool]) -> AccountCode:
    """Delete and return the code of the user who meets the `owner` condition.

    A wrong `code` commits the transaction to count the attempt, so call this before any write.
    """
    row = db.session.scalar(
        select(AccountCode)
        .join(User, User.id == AccountCode.user_id)
        .where(
            owner,
            AccountCode.purpose == purpose,
            AccountCode.expires_at > get_current_time(),
            AccountCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .with_for_update(of=AccountCode)
    )
    if row is None:
        raise InvalidCodeError
    if not hmac.compare_digest(row.code_hash, hash_code(code)):
        row.attempt_count += 1
        commit_transaction()
        raise InvalidCodeError
    db.session.delete(row)
    return row


def hash_code(code: str) -> str:
    """The hash is keyed, since a million candidates reverse an unkeyed one."""
    secret = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(secret, f"account-code:{code}".encode(), "sha256").hex()


def revoke_codes(user: User) -> None:
    db.session.execute(delete(AccountCode).where(AccountCode.user_id == user.id))


def delete_expired_codes() -> None:
    db.session.execute(delete(AccountCode).where(AccountCode.expires_at <= get_current_time()))
