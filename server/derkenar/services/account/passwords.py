from uuid import UUID

from limits import RateLimitItemPerDay, RateLimitItemPerHour, RateLimitItemPerMinute
from sqlalchemy import select

from derkenar.errors.account import IncorrectPasswordError
from derkenar.extensions import db
from derkenar.integrations.rate_limits import enforce_rate_limit, reset_rate_limit
from derkenar.models.account_code import CodePurpose
from derkenar.models.user import User
from derkenar.schemas.account import ChangePasswordRequest, ResetPasswordRequest
from derkenar.services.account import codes
from derkenar.services.account.mail_texts import PASSWORD_CHANGED_MAILS
from derkenar.services.mail import queue_mail
from derkenar.services.sessions import clear_expired_suspension, revoke_user_sessions
from derkenar.utils.clock import get_current_time
from derkenar.utils.passwords import hash_password, verify_password

FAILED_PASSWORD_CHECK_LIMIT = RateLimitItemPerMinute(5, 15)
CLIENT_RESET_REQUEST_LIMIT = RateLimitItemPerHour(100)
# Bounds the guesses of all clients together, far above what one client can request.
EMAIL_RESET_REQUEST_LIMIT = RateLimitItemPerDay(500)
# One client can exhaust the attempts of two codes an hour, and the owner can request five.
CLIENT_RESET_ATTEMPT_LIMIT = RateLimitItemPerHour(2 * codes.MAX_ATTEMPT_COUNT)


def require_password(actor: User, password: str) -> None:
    # The attempt counts before the check, so concurrent guesses cannot pass the limit.
    limit_key = f"password-check:{actor.id}"
    enforce_rate_limit(FAILED_PASSWORD_CHECK_LIMIT, limit_key)
    if not verify_password(password, actor.password_hash):
        raise IncorrectPasswordError
    reset_rate_limit(FAILED_PASSWORD_CHECK_LIMIT, limit_key)


def change_password(actor: User, session_id: UUID, request: ChangePasswordRequest) -> None:
    require_password(actor, request.password)
    replace_password(actor, request.new_password, kept_session_id=session_id)
    mail = PASSWORD_CHANGED_MAILS[actor.locale]
    queue_mail(actor, mail.subject, mail.body)


def send_reset_code(email: str, client_address: str) -> None:
    """The result and the limits are the same whether or not `email` has an account."""
    enforce_rate_limit(CLIENT_RESET_REQUEST_LIMIT, f"password-reset:{client_address}")
    # `client_address` is part of the key, so that no client can use up the owner's codes.
    codes.enforce_code_request_limits(CodePurpose.PASSWORD_RESET, f"{client_address}:{email}")
    enforce_rate_limit(EMAIL_RESET_REQUEST_LIMIT, f"password-reset:{email}")
    if user := db.session.scalar(select(User).where(User.email == email)):
        codes.send_code(user, CodePurpose.PASSWORD_RESET)


def reset_password(request: ResetPasswordRequest, client_address: str) -> User:
    """The code proves access to the mailbox, so a reset also verifies the address."""
    limit_key = f"password-reset-attempt:{client_address}:{request.email}"
    enforce_rate_limit(CLIENT_RESET_ATTEMPT_LIMIT, limit_key)
    code = codes.redeem_code(
        CodePurpose.PASSWORD_RESET, request.code, owner=User.email == request.email
    )
    user = db.session.get_one(User, code.user_id)
    replace_password(user, request.new_password, kept_session_id=None)
    user.email_verified_at = user.email_verified_at or get_current_time()
    clear_expired_suspension(user)
    return user


def replace_password(user: User, password: str, *, kept_session_id: UUID | None) -> None:
    user.password_hash = hash_password(password)
    codes.revoke_codes(user)
    revoke_user_sessions(user, kept_session_id=kept_session_id)
