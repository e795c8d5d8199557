{% extends "base.html" %}

{% block title %}{{ translate("Hesabın silindi", "Your account is deleted") }}{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  <p>{{ translate("Bizimle okuduğun için teşekkürler.", "Thank you for reading with us.") }}</p>
{% endblock %}
