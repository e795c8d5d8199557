"""The wording that the inbox, pushes and mails share."""

from derkenar.models.chat import MessageKind
from derkenar.models.notification import NotificationKind as Kind
from derkenar.models.user import Locale

TURKISH_TEXTS = {
    Kind.POST_LIKED: "{actor} gönderini beğendi",
    Kind.POST_COMMENTED: "{actor} gönderine yorum yazdı",
    Kind.MENTIONED: "{actor} senden bahsetti",
    Kind.FOLLOWED: "{actor} seni takip etmeye başladı",
    Kind.DIRECT_MESSAGE: "{actor}",
    Kind.CLUB_MESSAGE: "{actor} · {subject}",
    Kind.JOIN_REQUESTED: "{actor} kulübe katılmak istiyor: {subject}",
    Kind.JOIN_ACCEPTED: "Katılma isteğin kabul edildi: {subject}",
    Kind.JOIN_DECLINED: "Katılma isteğin kabul edilmedi: {subject}",
    Kind.ADMIN_APPOINTED: "Artık bu kulübün yöneticilerindensin: {subject}",
    Kind.OWNERSHIP_TRANSFERRED: "Bu kulüp artık sana emanet: {subject}",
    Kind.ANNOUNCEMENT_PINNED: "{subject} bir duyuru paylaştı",
    Kind.CALL_STARTED: "Görüntülü görüşme başladı: {subject}",
    Kind.EVENT_CREATED: "Yeni etkinlik: {subject}",
    Kind.EVENT_CHANGED: "Etkinliğin zamanı ya da yeri değişti: {subject}",
    Kind.EVENT_CANCELLED: "Etkinlik iptal edildi: {subject}",
    Kind.EVENT_DAY_REMINDER: "Etkinlik yaklaşıyor: {subject}",
    Kind.EVENT_HOUR_REMINDER: "Bir saat içinde başlıyor: {subject}",
    Kind.WAITLIST_PROMOTED: "Yer açıldı, artık katılıyorsun: {subject}",
    Kind.POLL_OPENED: "Yeni oylama: {subject}",
    Kind.POLL_CLOSED: "Oylama sonuçlandı: {subject}",
    Kind.POLL_TIED: "Oylar eşit çıktı, karar sende: {subject}",
    Kind.READING_STARTED: "Kulübün yeni kitabı belli oldu: {subject}",
    Kind.CHECKPOINT_REMINDER: "Sıradaki okuma durağı yaklaşıyor: {subject}",
    Kind.NOTE_REPLIED: "{actor} kenar notuna yanıt yazdı",
    Kind.REPORT_ACTIONED: "Şikâyetini inceledik ve gereğini yaptık",
    Kind.REPORT_DISMISSED: "Şikâyetini inceledik, kurallara aykırı bir durum görmedik",
    Kind.CONTENT_REMOVED: "Paylaştığın bir içerik topluluk kurallarına uymadığı için kaldırıldı",
    Kind.CONTENT_RESTORED: "Kaldırılan içeriğin yeniden yayında",
    Kind.ACCOUNT_SUSPENDED: "Hesabın askıya alındı",
    Kind.SUSPENSION_LIFTED: "Hesabını askıya alma kararından vazgeçtik",
    Kind.APPEAL_REJECTED: "İtirazını inceledik, karar değişmedi",
    Kind.SUGGESTION_APPROVED: "Önerdiğin kitap artık kütüphanede: {subject}",
    Kind.SUGGESTION_REJECTED: "Önerdiğin kitabı kütüphaneye ekleyemedik: {subject}",
    Kind.CORRECTION_APPLIED: "Gönderdiğin düzeltme işlendi: {subject}",
}

ENGLISH_TEXTS = {
    Kind.POST_LIKED: "{actor} liked your post",
    Kind.POST_COMMENTED: "{actor} commented on your post",
    Kind.MENTIONED: "{actor} mentioned you",
    Kind.FOLLOWED: "{actor} started following you",
    Kind.DIRECT_MESSAGE: "{actor}",
    Kind.CLUB_MESSAGE: "{actor} · {subject}",
    Kind.JOIN_REQUESTED: "{actor} asked to join {subject}",
    Kind.JOIN_ACCEPTED: "{subject} accepted your request to join",
    Kind.JOIN_DECLINED: "{subject} declined your request to join",
    Kind.ADMIN_APPOINTED: "You are now an organiser of {subject}",
    Kind.OWNERSHIP_TRANSFERRED: "You are now the owner of {subject}",
    Kind.ANNOUNCEMENT_PINNED: "{subject} has a new announcement",
    Kind.CALL_STARTED: "{subject} is on a video call now",
    Kind.EVENT_CREATED: "New event: {subject}",
    Kind.EVENT_CHANGED: "Time or location changed: {subject}",
    Kind.EVENT_CANCELLED: "Event cancelled: {subject}",
    Kind.EVENT_DAY_REMINDER: "Coming up: {subject}",
    Kind.EVENT_HOUR_REMINDER: "Starting within the hour: {subject}",
    Kind.WAITLIST_PROMOTED: "A seat opened up and it is yours: {subject}",
    Kind.POLL_OPENED: "New poll: {subject}",
    Kind.POLL_CLOSED: "The votes are in: {subject}",
    Kind.POLL_TIED: "It is a tie, and you decide: {subject}",
    Kind.READING_STARTED: "Your club is now reading {subject}",
    Kind.CHECKPOINT_REMINDER: "The next checkpoint is near: {subject}",
    Kind.NOTE_REPLIED: "{actor} replied to your margin note",
    Kind.REPORT_ACTIONED: "We reviewed your report and took action",
    Kind.REPORT_DISMISSED: "We reviewed your report and found no breach of the rules",
    Kind.CONTENT_REMOVED: "Something you shared was removed for breaking community rules",
    Kind.CONTENT_RESTORED: "What we removed has been restored",
    Kind.ACCOUNT_SUSPENDED: "Your account has been suspended",
    Kind.SUSPENSION_LIFTED: "A suspension of your account has been reversed",
    Kind.APPEAL_REJECTED: "We reviewed your appeal and the decision stands",
    Kind.SUGGESTION_APPROVED: "The book you suggested is now in the Library: {subject}",
    Kind.SUGGESTION_REJECTED: "We could not add the book you suggested: {subject}",
    Kind.CORRECTION_APPLIED: "Your correction has been applied: {subject}",
}

TEXTS = {Locale.TR: TURKISH_TEXTS, Locale.EN: ENGLISH_TEXTS}
SPOILER_TEXTS = {Locale.TR: "Spoiler içeriyor", Locale.EN: "Contains a spoiler"}
ATTACHMENT_TEXTS = {
    MessageKind.PHOTO: {Locale.TR: "Bir fotoğraf gönderdi", Locale.EN: "Sent a photo"},
    MessageKind.BOOK: {Locale.TR: "Bir kitap paylaştı", Locale.EN: "Shared a book"},
}


def format_notification_text(
    kind: Kind, locale: Locale, *, actor_name: str, actor_count: int, subject: str
) -> str:
    actors = format_actors(locale, actor_name, other_count=actor_count - 1)
    return TEXTS[locale][kind].format(actor=actors, subject=subject)


def format_actors(locale: Locale, name: str, other_count: int) -> str:
    if other_count < 1:
        return name
    if locale == Locale.TR:
        return f"{name} ve {other_count} kişi daha"
    return f"{name} and {other_count} {'other' if other_count == 1 else 'others'}"
