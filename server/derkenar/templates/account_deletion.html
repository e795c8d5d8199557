{% extends "base.html" %}

{% block title %}{{ translate("Hesabını sil", "Delete your account") }}{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  {% if error == "invalid_credentials" %}
    <p class="error" role="alert">{{ translate("E-posta ya da şifre yanlış.", "Incorrect e-mail or password.") }}</p>
  {% elif error == "rate_limited" %}
    <p class="error" role="alert">
      {{ translate("Çok sık denedin. Biraz bekleyip yeniden dene.", "Too many attempts. Wait a while and try again.") }}
    </p>
  {% endif %}
  {% include locale ~ "/account_deletion.html" %}
  <form method="post">
    <label>
      {{ translate("E-posta", "E-mail") }}
      <input name="email" type="email" autocomplete="email" value="{{ request.form.get('email', '') }}" required />
    </label>
    <label>
      {{ translate("Şifre", "Password") }}
      <input name="password" type="password" autocomplete="current-password" required />
    </label>
    <label class="checkbox">
      <input name="erase_content" type="checkbox" {{ "checked" if "erase_content" in request.form }} />
      {{ translate("Paylaştıklarımı da sil", "Also erase what I shared") }}
    </label>
    <label class="checkbox">
      <input type="checkbox" required />
      {{ translate("Bunun geri alınamayacağını biliyorum", "I understand that this can’t be undone") }}
    </label>
    <button class="button destructive">{{ translate("Hesabımı sil", "Delete my account") }}</button>
  </form>
  <p class="secondary">
    {{ translate(
      "Şifreni unuttuysan uygulamadan yenileyebilir ya da hesabının e-posta adresinden bize yazabilirsin:",
      "If you forgot your password, reset it in the app or write to us from your account’s address:"
    ) }}
    <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
  </p>
{% endblock %}
