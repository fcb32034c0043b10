{# Mail clients need tables and inline styles, and most of them drop SVG. #}
{% from "theme.html" import font, light as color %}
{% set caption_style = "font-size: 13px; line-height: 18px; color: " ~ color.text_muted %}
<!doctype html>
<html lang="{{ content.locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin: 0; padding: 16px; background: {{ color.background }}">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
         style="max-width: 520px; table-layout: fixed; word-wrap: break-word; font: 15px/22px {{ font }}; color: {{ color.text }}">
    <tr>
      <td style="background: {{ color.surface }}; border-radius: 16px 16px 0 0">
        <div style="padding: 24px; background: {{ color.header }}; border-radius: 16px 16px 36px 0; color: {{ color.on_header }}">
          <div style="font-size: 18px; line-height: 28px; font-weight: 700">
            <span aria-hidden="true"
                  style="display: inline-block; width: 22px; margin-right: 6px; border-radius: 3px 3px 12px 3px; background: {{ color.on_header }}; color: {{ color.header }}; text-align: center">F</span>
            Foja
          </div>
          <h1 style="margin: 20px 0 0; font-size: 26px; line-height: 32px">{{ content.heading }}</h1>
        </div>
      </td>
    </tr>
    <tr>
      <td style="padding: 12px 24px 24px; background: {{ color.surface }}; border-radius: 0 0 16px 16px">
        {% for paragraph in content.paragraphs %}
        <p style="margin: 12px 0 0">{{ paragraph.splitlines() | join("<br>" | safe) }}</p>
        {% endfor %}
        {% if content.details %}
        <div style="margin-top: 20px; padding: 4px 16px 16px; border: 1px solid {{ color.border }}; border-radius: 12px; background: {{ color.input }}">
          {% for detail in content.details %}
          <div style="margin-top: 12px; {{ caption_style }}">{{ detail.label }}</div>
          <div style="font-size: 16px; font-weight: {{ 700 if loop.first else 400 }}">{{ detail.value.splitlines() | join("<br>" | safe) }}</div>
          {% if detail.caption %}
          <div style="{{ caption_style }}">{{ detail.caption }}</div>
          {% endif %}
          {% endfor %}
        </div>
        {% endif %}
        {% for label, url in links %}
        {% if loop.first %}
        <a href="{{ url }}"
           style="display: block; margin-top: 24px; padding: 15px 16px; border-radius: 12px; background: {{ color.primary }}; color: {{ color.on_primary }}; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none">{{ label }}</a>
        {% else %}
        <a href="{{ url }}"
           style="display: block; margin-top: 8px; padding: 11px 16px; color: {{ color.primary_text }}; font-weight: 600; text-align: center; text-decoration: none">{{ label }}</a>
        {% endif %}
        {% endfor %}
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 24px; {{ caption_style }}; text-align: center">{{ content.footer }}</td>
    </tr>
  </table>
</body>
</html>
