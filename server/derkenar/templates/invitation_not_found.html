{% extends "base.html" %}

{% block title %}{{ translate("Bu davet geçerli değil", "This invitation isn’t valid") }}{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  <p class="secondary">
    {{ translate(
      "Bağlantı eksik kopyalanmış ya da iptal edilmiş olabilir. Kulübün yöneticisinden yenisini isteyebilirsin.",
      "The link may be incomplete or revoked. Ask the club’s organiser for a new one."
    ) }}
  </p>
{% endblock %}
