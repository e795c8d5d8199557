from limits import RateLimitItemPerHour, RateLimitItemPerMinute
from sqlalchemy import select

from derkenar.database import insert_row, lock_row, translate_constraint_errors
from derkenar.errors.auth import EmailTakenError, HandleTakenError, InvalidCredentialsError
from derkenar.extensions import db
from derkenar.integrations.rate_limits import enforce_rate_limit, reset_rate_limit
from derkenar.models.user import User
from derkenar.schemas.auth import SignInRequest, SignUpRequest
from derkenar.services.moderation.targets.user import check_profile_terms
from derkenar.services.sessions import clear_expired_suspension
from derkenar.utils.passwords import hash_password, verify_password

FAILED_SIGN_IN_LIMIT = RateLimitItemPerMinute(5, 30)
# A whole club may sign up at once behind one address.
SIGN_UP_LIMIT = RateLimitItemPerHour(1000)

UNIQUE_USER_ERRORS = {"uq_users_email": EmailTakenError, "uq_users_handle": HandleTakenError}


def sign_up(request: SignUpRequest, client_address: str) -> User:
    enforce_rate_limit(SIGN_UP_LIMIT, f"sign-up:{client_address}")
    user = create_user(request)
    check_profile_terms(user, f"{user.display_name}\n{user.handle}")
    return user


def create_user(request: SignUpRequest) -> User:
    user = User(
        **request.model_dump(exclude={"password"}), password_hash=hash_password(request.password)
    )
    with translate_constraint_errors(UNIQUE_USER_ERRORS):
        return insert_row(user)


def sign_in(request: SignInRequest, client_address: str) -> User:
    # The address is part of the key, so nobody can lock another user out. The attempt counts
    # before the password is checked, so concurrent guesses cannot pass the limit.
    limit_key = f"sign-in:{client_address}:{request.email}"
    enforce_rate_limit(FAILED_SIGN_IN_LIMIT, limit_key)

    user = db.session.scalar(select(User).where(User.email == request.email))
    password_hash = user.password_hash if user else None
    is_password_correct = verify_password(request.password, password_hash)
    if user is None or not is_password_correct:
        raise InvalidCredentialsError

    # A reset or deletion that commits during the slow check would not revoke the new session.
    lock_row(user)
    if user.password_hash != password_hash:
        raise InvalidCredentialsError

    reset_rate_limit(FAILED_SIGN_IN_LIMIT, limit_key)
    clear_expired_suspension(user)
    return user
