{% extends "base.html" %}

{% block title %}{{ translate("Topluluk kuralları", "Community rules") }}{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  {% include locale ~ "/rules.html" %}
{% endblock %}
