from derkenar.config import get_settings


def build_app_link(path: str) -> str:
    """Return the web address that opens `path`, such as `posts/ID`, in the app."""
    return f"{get_settings().public_url}/links/{path}"
