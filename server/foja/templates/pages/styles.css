{% from "theme.html" import font, light, dark %}
{% macro declare_colors(palette) %}
{% for name, value in palette.items() %}--{{ name | replace("_", "-") }}: {{ value }}; {% endfor %}
{% endmacro %}
:root { color-scheme: light dark; {{ declare_colors(light) }}}
@media (prefers-color-scheme: dark) { :root { {{ declare_colors(dark) }}} }

* { box-sizing: border-box; }
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 {{ font }};
  overflow-wrap: anywhere;
}
header { padding: 24px 0 56px; border-bottom-right-radius: 36px; background: var(--header); color: var(--on-header); }
header > *, main { width: calc(100% - 32px); max-width: 420px; margin-inline: auto; }
.document header > *, .document main { max-width: 680px; }
main { margin-block: -32px 32px; padding: 8px 20px 20px; border-radius: 16px; background: var(--surface); box-shadow: 0 2px 8px rgb(0 0 0 / 6%); }

.brand { display: flex; align-items: center; gap: 10px; font-size: 1.25rem; font-weight: 700; }
h1 { margin-block: 24px 0; font-size: 1.75rem; line-height: 1.2; }
h2 { margin: 28px 0 0; font-size: 1.125rem; line-height: 1.3; }
p, ul { margin: 12px 0 0; }
ul { padding-left: 20px; }
li + li { margin-top: 6px; }
a { color: var(--primary-text); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

label { display: block; margin: 16px 0 6px; color: var(--text-muted); font-size: 0.8125rem; font-weight: 500; }
input, .button { display: block; width: 100%; min-height: 52px; padding: 13px 14px; border: 1px solid var(--border); border-radius: 12px; font: inherit; }
input { background: var(--input); color: inherit; }
input[readonly] { color: var(--text-muted); text-overflow: ellipsis; }
input[aria-invalid="true"] { border-color: var(--danger); outline-color: var(--danger); }
.button { margin-top: 24px; border-color: var(--primary); background: var(--primary); color: var(--on-primary); font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: 0.8; }
.caption, .error { margin-top: 8px; color: var(--text-muted); font-size: 0.8125rem; }
.error { color: var(--danger); }
