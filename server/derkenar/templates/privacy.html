{% extends "base.html" %}

{% block title %}{{ translate("Gizlilik bildirimi", "Privacy notice") }}{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  {% include locale ~ "/privacy.html" %}
{% endblock %}
