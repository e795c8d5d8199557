{% extends "base.html" %}

{% block title -%}
  {{ {
    "posts": translate("Seninle bir gönderi paylaşıldı", "A post was shared with you"),
    "books": translate("Seninle bir kitap paylaşıldı", "A book was shared with you"),
    "clubs": translate("Bir kitap kulübü seni bekliyor", "A book club is waiting for you"),
    "events": translate("Bir etkinlik seni bekliyor", "An event is waiting for you"),
    "users": translate("Bir okurla tanış", "Meet a reader"),
  }[resource] }}
{%- endblock %}

{% block head %}
  <meta name="robots" content="noindex" />
  <meta property="og:site_name" content="Derkenar" />
  <meta property="og:title" content="{{ self.title() }}" />
{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  <p>
    {{ translate(
      "Derkenar, okurların ve kitap kulüplerinin buluştuğu yer.",
      "Derkenar is where readers and book clubs meet."
    ) }}
  </p>
  <a class="button" href="{{ app_url }}">{{ translate("Derkenar’da aç", "Open in Derkenar") }}</a>
  <p class="secondary">
    {{ translate(
      "Derkenar telefonunda yoksa önce uygulamayı yükle, sonra bu bağlantıyı yeniden aç.",
      "No Derkenar on your phone yet? Install the app, then open this link again."
    ) }}
  </p>
{% endblock %}
