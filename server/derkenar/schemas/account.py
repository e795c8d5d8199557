from datetime import datetime
from typing import Annotated, Any

from pydantic import StringConstraints

from derkenar.schemas.auth import CurrentPassword, CurrentUserSchema, Email, NewPassword
from derkenar.schemas.base import RequestModel, ResponseModel
from derkenar.schemas.summaries import PhotoSchema

CODE_LENGTH = 8

MailedCode = Annotated[
    str, StringConstraints(min_length=CODE_LENGTH, max_length=CODE_LENGTH, pattern=r"^[0-9]+$")
]


class PasswordResetCodeRequest(RequestModel):
    email: Email


class ResetPasswordRequest(RequestModel):
    email: Email
    code: MailedCode
    new_password: NewPassword


class ChangePasswordRequest(RequestModel):
    password: CurrentPassword
    new_password: NewPassword


class EmailChangeCodeRequest(RequestModel):
    email: Email
    password: CurrentPassword


class ConfirmCodeRequest(RequestModel):
    code: MailedCode


class DeleteAccountRequest(RequestModel):
    password: CurrentPassword
    erase_content: bool = False


class AccountExportSchema(ResponseModel):
    format_version: int = 1
    exported_at: datetime
    account: CurrentUserSchema
    photos: list[PhotoSchema]
    records: dict[str, list[dict[str, Any]]]
