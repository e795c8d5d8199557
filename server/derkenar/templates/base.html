<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Derkenar</title>
    <link rel="stylesheet" href="{{ url_for('static', filename='pages.css') }}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      Derkenar
      {% set other_locale = translate("en", "tr") %}
      <a href="?{{ dict(request.args.to_dict(), locale=other_locale) | urlencode }}" lang="{{ other_locale }}">
        {{ translate("English", "Türkçe") }}
      </a>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a href="/rules?locale={{ locale }}">{{ translate("Kurallar", "Rules") }}</a>
      <a href="/privacy?locale={{ locale }}">{{ translate("Gizlilik", "Privacy") }}</a>
      <a href="/contact?locale={{ locale }}">{{ translate("İletişim", "Contact") }}</a>
      <a href="/account-deletion?locale={{ locale }}">{{ translate("Hesap silme", "Account deletion") }}</a>
    </footer>
  </body>
</html>
