from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from derkenar.utils.threads import run_cpu_bound

# OWASP's recommended argon2id parameters.
hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_password(password: str) -> str:
    return run_cpu_bound(lambda: hasher.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare `password` with the hash. A missing hash takes as long as a wrong password."""
    if password_hash is None:
        hash_password(password)
        return False
    return run_cpu_bound(lambda: matches_hash(password, password_hash))


def matches_hash(password: str, password_hash: str) -> bool:
    try:
        return hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False
