from typing import NamedTuple

from derkenar.models.account_code import CodePurpose
from derkenar.models.user import Locale


class MailText(NamedTuple):
    subject: str
    body: str


CODE_MAILS = {
    CodePurpose.PASSWORD_RESET: {
        Locale.TR: MailText("Derkenar şifreni yenile", "Şifreni yenilemek için kodun:"),
        Locale.EN: MailText("Reset your Derkenar password", "Your code to reset your password:"),
    },
    CodePurpose.EMAIL_VERIFICATION: {
        Locale.TR: MailText("Derkenar e-postanı doğrula", "Adresini doğrulamak için kodun:"),
        Locale.EN: MailText("Verify your Derkenar e-mail", "Your code to verify this address:"),
    },
    CodePurpose.EMAIL_CHANGE: {
        Locale.TR: MailText("Yeni Derkenar e-postanı onayla", "Bu adrese geçmek için kodun:"),
        Locale.EN: MailText("Confirm your new Derkenar e-mail", "Your code to use this address:"),
    },
}

CODE_FOOTERS = {
    Locale.TR: (
        "Kod {minutes} dakika geçerli. Kimseyle paylaşma. "
        "Bunu sen istemediysen bu e-postayı yok sayabilirsin."
    ),
    Locale.EN: (
        "The code is valid for {minutes} minutes. Share it with no one. "
        "If you didn’t ask for it, you can ignore this e-mail."
    ),
}

PASSWORD_CHANGED_MAILS = {
    Locale.TR: MailText(
        "Derkenar şifren değişti",
        "Şifren değişti ve diğer cihazlardaki oturumların kapandı.\n\n"
        "Bunu sen yapmadıysan giriş ekranından şifreni hemen yenile.",
    ),
    Locale.EN: MailText(
        "Your Derkenar password was changed",
        "Your password was changed and your other devices were signed out.\n\n"
        "If this wasn’t you, reset your password from the sign-in screen now.",
    ),
}

EMAIL_CHANGED_MAILS = {
    Locale.TR: MailText(
        "Derkenar e-postan değişti",
        "Hesabın artık başka bir e-posta adresine bağlı.\n\n"
        "Bunu sen yapmadıysan bize yaz: {operator_email}",
    ),
    Locale.EN: MailText(
        "Your Derkenar e-mail was changed",
        "Your account now uses another e-mail address.\n\n"
        "If this wasn’t you, write to us: {operator_email}",
    ),
}
