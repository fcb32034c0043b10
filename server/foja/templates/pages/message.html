{% extends "pages/layout.html" %}

{% block content %}
<p>{{ translate("pages." ~ section ~ ".body") }}</p>
<a class="button" href="{{ app_url }}">{{ translate("pages.common.open_app") }}</a>
{% endblock %}
