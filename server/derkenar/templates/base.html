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
    <header>Derkenar</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
