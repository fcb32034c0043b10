{% extends "pages/message.html" %}

{% block head %}
<meta http-equiv="refresh" content="0; url={{ app_url }}">
{% endblock %}
