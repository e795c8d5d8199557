from limits import RateLimitItemPerHour

from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.models.user import User
from derkenar.queries.account_export import build_account_export
from derkenar.schemas.account import AccountExportSchema

EXPORT_LIMIT = RateLimitItemPerHour(20)


def export_account(actor: User) -> AccountExportSchema:
    enforce_rate_limit(EXPORT_LIMIT, f"account-export:{actor.id}")
    return build_account_export(actor)
