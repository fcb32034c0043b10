{# The app's design tokens, as far as mail and pages use them. #}
{% set font = "system-ui, -apple-system, Roboto, Helvetica, Arial, sans-serif" %}
{% set light = {
  "header": "#007B8E", "on_header": "#FFFFFF", "primary": "#007B8E", "on_primary": "#FFFFFF",
  "primary_text": "#00707F", "background": "#F5F7FA", "surface": "#FFFFFF", "input": "#F8FAFC",
  "text": "#14262B", "text_muted": "#5A6B72", "border": "#E2E8F0", "danger": "#C62828",
} %}
{% set dark = {
  "header": "#0B3A42", "on_header": "#FFFFFF", "primary": "#4CCBDD", "on_primary": "#04262C",
  "primary_text": "#66D9E8", "background": "#121212", "surface": "#1E1E1E", "input": "#1D2229",
  "text": "#F2F6F7", "text_muted": "#A3B0B5", "border": "#32373A", "danger": "#FF8A8A",
} %}
