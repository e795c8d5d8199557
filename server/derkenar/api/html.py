from flask import Response, make_response, render_template, request

from derkenar.models.user import Locale

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; script-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
}


def render_page(template_name: str, status: int = 200, **context: object) -> Response:
    """Render a public page in the browser's language. Templates call `translate(tr, en)`."""
    locale = request.accept_languages.best_match(list(Locale), default=Locale.TR)

    def translate(turkish_text: str, english_text: str) -> str:
        return turkish_text if locale == Locale.TR else english_text

    html = render_template(template_name, locale=locale, translate=translate, **context)
    return make_response(html, status, PAGE_HEADERS)
