<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ translate("pages." ~ section ~ ".title") }} · Foja</title>
  <style>{% include "pages/styles.css" %}</style>
  {% block head %}{% endblock %}
</head>
<body class="{% block body_class %}{% endblock %}">
  <header>
    <div class="brand">
      <svg width="22" height="28" viewBox="10 4 44 56" aria-hidden="true">
        <path d="M16 4h32a6 6 0 0 1 6 6v26a24 24 0 0 1-24 24H16a6 6 0 0 1-6-6V10a6 6 0 0 1 6-6z" fill="currentColor"/>
        <path d="M23 47V18h20M23 31h13" fill="none" stroke="var(--header)" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>
      Foja
    </div>
    <h1>{{ translate("pages." ~ section ~ ".title") }}</h1>
  </header>
  <main>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
