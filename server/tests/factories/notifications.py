from derkenar.database import commit_transaction
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users


def send_notification(recipient, kind, link="posts/1", **fields):
    notify_users([recipient.id], NotificationContent(kind, link, **fields))
    commit_transaction()
