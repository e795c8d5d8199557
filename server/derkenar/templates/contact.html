{% extends "base.html" %}

{% block title %}{{ translate("İletişim", "Contact") }}{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  <p>{{ translate("Derkenar’ı işleten:", "Derkenar is operated by") }} <strong>{{ operator_name }}</strong></p>
  <p>
    {{ translate(
      "Hesabın, kişisel verilerin ya da bir hak ihlali hakkında bize yazabilirsin.",
      "Write to us about your account, your personal data or an infringement of your rights."
    ) }}
  </p>
  <a class="button" href="mailto:{{ operator_email }}">{{ operator_email }}</a>
  <p class="secondary">
    {{ translate(
      "Biri seni rahatsız ediyorsa uygulamadaki “Şikâyet et” seçeneği doğrudan moderatörlere ulaşır. Acil bir tehlike varsa 112’yi ara.",
      "If someone is bothering you, “Report” in the app goes straight to the moderators. In an emergency, call 112."
    ) }}
  </p>
{% endblock %}
