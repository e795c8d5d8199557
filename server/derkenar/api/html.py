from flask import Response, make_response, render_template, request

from derkenar.config import get_settings
from derkenar.models.user import Locale

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; script-src 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
}


def render_page(template_name: str, status: int = 200, **context: object) -> Response:
    """Render a public page. Templates call `translate(tr, en)` or include a file by `locale`."""
    locale = get_page_locale()
    settings = get_settings()

    def translate(turkish_text: str, english_text: str) -> str:
        return turkish_text if locale == Locale.TR else english_text

    html = render_template(
        template_name,
        locale=locale.value,
        translate=translate,
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
        **context,
    )
    return make_response(html, status, PAGE_HEADERS)


def get_page_locale() -> Locale:
    """The `locale` query parameter overrides the browser's language."""
    browser_locale = request.accept_languages.best_match(list(Locale), default=Locale.TR)
    return request.args.get("locale", default=Locale(browser_locale), type=Locale)
