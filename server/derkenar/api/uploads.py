from collections.abc import Callable

from derkenar.api.authentication import ViewT

MULTIPART_OVERHEAD_BYTES = 16 * 1024


def accept_upload(max_file_bytes: int) -> Callable[[ViewT], ViewT]:
    """Raise the view's body size limit. Its body is read only after authentication."""

    def mark_view(view: ViewT) -> ViewT:
        vars(view)["max_upload_bytes"] = max_file_bytes + MULTIPART_OVERHEAD_BYTES
        return view

    return mark_view


def get_max_upload_bytes(view: Callable[..., object]) -> int | None:
    return getattr(view, "max_upload_bytes", None)
