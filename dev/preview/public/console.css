.console {
  --primary: #007b8e;
  --primary-text: #00707f;
  --primary-soft: #e3f3f5;
  --text: #14262b;
  --text-muted: #5a6b72;
  --border: #e2e8f0;
  --input: #f8fafc;
  --danger: #c62828;
  --danger-soft: #fdecec;

  display: flex;
  justify-content: center;
  gap: 28px;
  height: 100%;
  padding-left: 24px;
  background: #eef2f5;
  color: var(--text);
  font-size: 14px;
  line-height: 20px;
}

.console :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
}

.console h2 {
  font-size: 15px;
  font-weight: 500;
}

.console strong {
  color: var(--text);
  font-weight: 500;
}

.console p {
  color: var(--text-muted);
}

.console fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.console ul {
  list-style: none;
}

/* Layout */

#phone-frame {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 44px);
  border: 10px solid #10191c;
  border-radius: 52px;
  background: var(--primary);
  box-shadow: 0 16px 40px #14262b40;
  /* An iframe's color scheme sets prefers-color-scheme in its document. */
  color-scheme: light;
}

#phone-frame.is-dark {
  color-scheme: dark;
}

.console main {
  display: grid;
  flex: 0 1 860px;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
  padding: 20px 24px 20px 4px;
  overflow-y: auto;
}

.console-header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.console-header h1 {
  font-size: 20px;
  line-height: 26px;
}

.card {
  padding: 14px 20px;
  border-radius: 16px;
  background: white;
  box-shadow: 0 1px 3px #14262b14;
}

.card summary {
  font-size: 15px;
  font-weight: 500;
  cursor: pointer;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 14px;
}

.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.columns {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 12px;
}

.rows > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
}

.rows > li > :first-child {
  flex: 1 1 220px;
}

/* Controls */

.console :is(button, input, select) {
  box-sizing: border-box;
  font: inherit;
}

.console button {
  padding: 7px 14px;
  border: 0;
  border-radius: 10px;
  background: var(--primary-soft);
  color: var(--primary-text);
  font-weight: 500;
  cursor: pointer;
}

.console button:hover {
  filter: brightness(0.96);
}

.console button:disabled {
  opacity: 0.5;
  cursor: default;
}

.console .primary {
  padding: 10px 24px;
  background: var(--primary);
  color: white;
}

.console .danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.console .choice {
  flex: none;
  border: 1px solid var(--border);
  background: white;
  color: var(--text);
  font-variant-numeric: tabular-nums;
}

.console .choice[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary-soft);
  color: var(--primary-text);
}

.field {
  display: grid;
  gap: 4px;
  color: var(--text-muted);
}

.console :is(input:not([type]), select) {
  min-width: 0;
  height: 38px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--input);
  color: var(--text);
}

.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  cursor: pointer;
}

.switch input {
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: #93a1a7 radial-gradient(circle, white 7px, transparent 8px) left /
    20px no-repeat;
  cursor: pointer;
  transition: background 150ms;
}

.switch input:checked {
  background-color: var(--primary);
  background-position: right;
}

.console [role='tablist'] {
  display: flex;
  gap: 4px;
  padding: 4px;
  border-radius: 22px;
  background: #ebeff3;
}

.console [role='tab'] {
  flex: auto;
  border-radius: 18px;
  background: none;
  color: var(--text);
}

.console [role='tab'][aria-selected='true'] {
  background: var(--primary);
  color: white;
}

/* Status */

.tag {
  display: inline-block;
  margin-left: 4px;
  padding: 0 10px;
  border-radius: 12px;
  background: #ebeff3;
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 500;
}

.tag::first-letter {
  text-transform: uppercase;
}

.console :is(.tag.approved, .tag.completed, p[role='status']) {
  background: #e4f5ec;
  color: #147545;
}

.tag.pending {
  background: #fff3dc;
  color: #8a5500;
}

.console :is(.tag.rejected, p[role='alert']) {
  background: var(--danger-soft);
  color: var(--danger);
}

.console p:is([role='status'], [role='alert']) {
  padding: 10px 14px;
  border-radius: 10px;
}

.console p.empty {
  padding: 24px;
  border-radius: 12px;
  background: var(--input);
  text-align: center;
}

/* Panels */

.phone-controls {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 16px;
  padding-block: 10px;
}

.console ul.test-logins {
  display: grid;
  grid-template-columns: 1fr auto auto;
  align-items: center;
  gap: 4px 8px;
  margin-top: 8px;
}

.test-logins li {
  display: contents;
}

.console .copy-button {
  position: relative;
  padding: 3px 10px;
  background: var(--input);
  color: var(--text);
  font: 12px/20px monospace;
  text-align: left;
}

.copy-button:is(:hover, :focus)::after {
  position: absolute;
  inset: 3px 3px 3px auto;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--primary);
  color: white;
  content: attr(data-hint);
  font-family: Roboto;
}

.day-strip {
  display: flex;
  gap: 6px;
  overflow-x: auto;
  scrollbar-width: thin;
}

.slot {
  margin: 0;
  padding: 8px 16px;
  border: 1px solid #119fb3;
  border-radius: 8px;
  appearance: none;
  color: var(--primary-text);
  cursor: pointer;
}

.slot::after {
  content: attr(aria-label);
  font-weight: 500;
}

.slot:checked {
  background: var(--primary);
  color: white;
}

.notice {
  display: flex;
  flex: 100%;
  align-items: center;
  gap: 8px;
  padding: 8px 8px 8px 14px;
  border-radius: 12px;
  background: #fff3dc;
}

.notice > p {
  flex: 1;
}

.console .notice button {
  background: white;
}

.mailbox {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: 12px;
  height: 560px;
}

.mailbox ul {
  overflow-y: auto;
}

.mailbox li .choice {
  display: grid;
  width: 100%;
  margin-bottom: 6px;
  font-weight: 400;
  text-align: left;
}

.mailbox article {
  display: grid;
  grid-template-rows: 1fr auto;
  gap: 8px;
}

.mailbox iframe {
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.mailbox a {
  color: var(--primary-text);
}
