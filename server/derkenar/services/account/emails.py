from derkenar.config import get_settings
from derkenar.database import translate_constraint_errors, update_row
from derkenar.models.account_code import CodePurpose
from derkenar.models.user import User
from derkenar.schemas.account import EmailChangeCodeRequest
from derkenar.services.account import codes
from derkenar.services.account.mail_texts import EMAIL_CHANGED_MAILS
from derkenar.services.account.passwords import require_password
from derkenar.services.auth import UNIQUE_USER_ERRORS
from derkenar.services.mail import queue_mail
from derkenar.utils.clock import get_current_time


def send_verification_code(actor: User) -> None:
    codes.enforce_code_request_limits(CodePurpose.EMAIL_VERIFICATION, str(actor.id))
    codes.send_code(actor, CodePurpose.EMAIL_VERIFICATION)


def verify_email(actor: User, code: str) -> None:
    codes.redeem_code(CodePurpose.EMAIL_VERIFICATION, code, owner=User.id == actor.id)
    actor.email_verified_at = get_current_time()


def send_change_code(actor: User, request: EmailChangeCodeRequest) -> None:
    """A taken address is refused only with the code, so only its owner learns that it is taken."""
    require_password(actor, request.password)
    codes.enforce_code_request_limits(CodePurpose.EMAIL_CHANGE, str(actor.id))
    codes.enforce_code_request_limits(CodePurpose.EMAIL_CHANGE, request.email)
    codes.send_code(actor, CodePurpose.EMAIL_CHANGE, request.email)


def change_email(actor: User, code: str) -> None:
    email = codes.redeem_code(CodePurpose.EMAIL_CHANGE, code, owner=User.id == actor.id).recipient
    if email != actor.email:
        notify_previous_address(actor)
    with translate_constraint_errors(UNIQUE_USER_ERRORS):
        update_row(actor, {"email": email, "email_verified_at": get_current_time()})
    codes.revoke_codes(actor)


def notify_previous_address(user: User) -> None:
    mail = EMAIL_CHANGED_MAILS[user.locale]
    queue_mail(user, mail.subject, mail.body.format(operator_email=get_settings().operator_email))
