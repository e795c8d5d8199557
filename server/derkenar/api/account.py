from apiflask import APIBlueprint

from derkenar.api.auth import start_session
from derkenar.api.authentication import (
    allow_anonymous,
    get_actor,
    get_client_address,
    get_session_id,
)
from derkenar.schemas.account import (
    AccountExportSchema,
    ChangePasswordRequest,
    ConfirmCodeRequest,
    DeleteAccountRequest,
    EmailChangeCodeRequest,
    PasswordResetCodeRequest,
    ResetPasswordRequest,
)
from derkenar.schemas.auth import CurrentUserSchema, SessionSchema
from derkenar.services import sessions
from derkenar.services.account import deletion, emails, export, passwords

blueprint = APIBlueprint("account", __name__)


@blueprint.post("/auth/password-reset-codes")
@blueprint.input(PasswordResetCodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@allow_anonymous
def send_password_reset_code(body: PasswordResetCodeRequest) -> str:
    passwords.send_reset_code(body.email, get_client_address())
    return ""


@blueprint.post("/auth/password-reset")
@blueprint.input(ResetPasswordRequest, arg_name="body")
@blueprint.output(SessionSchema)
@allow_anonymous
def reset_password(body: ResetPasswordRequest) -> SessionSchema:
    return start_session(passwords.reset_password(body, get_client_address()))


@blueprint.put("/me/password")
@blueprint.input(ChangePasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def change_password(body: ChangePasswordRequest) -> str:
    passwords.change_password(get_actor(), get_session_id(), body)
    return ""


@blueprint.post("/me/email-verification-codes")
@blueprint.output({}, status_code=204)
def send_email_verification_code() -> str:
    emails.send_verification_code(get_actor())
    return ""


@blueprint.put("/me/email-verification")
@blueprint.input(ConfirmCodeRequest, arg_name="body")
@blueprint.output(CurrentUserSchema)
def verify_email(body: ConfirmCodeRequest) -> CurrentUserSchema:
    emails.verify_email(get_actor(), body.code)
    return CurrentUserSchema.model_validate(get_actor())


@blueprint.post("/me/email-change-codes")
@blueprint.input(EmailChangeCodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def send_email_change_code(body: EmailChangeCodeRequest) -> str:
    emails.send_change_code(get_actor(), body)
    return ""


@blueprint.put("/me/email")
@blueprint.input(ConfirmCodeRequest, arg_name="body")
@blueprint.output(CurrentUserSchema)
def change_email(body: ConfirmCodeRequest) -> CurrentUserSchema:
    emails.change_email(get_actor(), body.code)
    return CurrentUserSchema.model_validate(get_actor())


@blueprint.delete("/me/other-sessions")
@blueprint.output({}, status_code=204)
def revoke_other_sessions() -> str:
    sessions.revoke_user_sessions(get_actor(), kept_session_id=get_session_id())
    return ""


@blueprint.get("/me/export")
@blueprint.output(AccountExportSchema)
def export_account() -> AccountExportSchema:
    return export.export_account(get_actor())


@blueprint.delete("/me")
@blueprint.input(DeleteAccountRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def delete_account(body: DeleteAccountRequest) -> str:
    deletion.delete_account(get_actor(), body)
    return ""
