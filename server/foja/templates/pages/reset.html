{% extends "pages/layout.html" %}

{% macro get_text(name) -%}
{{ translate("pages.password_form." ~ name, min_length=min_length, max_length=max_length) }}
{%- endmacro %}

{% macro render_password_field(name, hint="") %}
<label for="{{ name }}">{{ get_text(name) }}</label>
<input id="{{ name }}" name="{{ name }}" type="password" autocomplete="new-password" required
       minlength="{{ min_length }}" aria-describedby="{{ name }}-note"
       {% if name == invalid_field %}aria-invalid="true"{% endif %}>
<div id="{{ name }}-note">
  {% if name == invalid_field %}
  <p class="error" role="alert">{{ get_text(name ~ "_error") }}</p>
  {% elif hint %}
  <p class="caption">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% block content %}
<p>{{ translate("pages." ~ section ~ ".body") }}</p>
<form method="post" action="reset?locale={{ locale }}">
  <input type="hidden" name="token" value="{{ token }}">
  {# Tells a password manager which account the password is for. #}
  <label for="email">{{ get_text("email") }}</label>
  <input id="email" type="email" autocomplete="username" value="{{ email }}" readonly>
  {{ render_password_field("password", hint=get_text("password_hint")) }}
  {{ render_password_field("confirmation") }}
  <button class="button">{{ get_text("submit") }}</button>
</form>
{% endblock %}
