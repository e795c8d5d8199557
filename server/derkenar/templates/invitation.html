{% extends "base.html" %}

{% block title %}{{ club.name }}{% endblock %}

{% block head %}
  <meta name="robots" content="noindex" />
  <meta property="og:title" content="{{ club.name }}" />
  <meta property="og:description" content="{{ club.description }}" />
{% endblock %}

{% block content %}
  <p class="eyebrow">{{ translate("Bu kulübe davetlisin", "You’re invited to this club") }}</p>
  <h1>{{ club.name }}</h1>
  {% if club.description %}<p>{{ club.description }}</p>{% endif %}
  <a class="button" href="derkenar://invitations/{{ club.invitation_code }}">
    {{ translate("Derkenar’da aç", "Open in Derkenar") }}
  </a>
  <p class="secondary">
    {{ translate(
      "Derkenar telefonunda yoksa önce uygulamayı yükle. Sonra bu bağlantıyı yeniden aç ya da Kulüpler sekmesinde şu kodu yaz:",
      "No Derkenar on your phone yet? Install the app, then open this link again or enter this code on the Clubs tab:"
    ) }}
  </p>
  <p class="code">{{ club.invitation_code[:4] }}-{{ club.invitation_code[4:] }}</p>
{% endblock %}
