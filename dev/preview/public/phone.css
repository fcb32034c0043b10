html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: Roboto, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

.loading-message {
  margin: auto;
  padding: 24px;
  color: #5a6b72;
}

/* A phone has overlay scroll bars and draws no focus ring around a text input. */
.phone * {
  scrollbar-width: none;
}

.phone input,
.phone textarea {
  outline: none;
}

.has-system-bars {
  --status-bar-height: 47px;
  --home-bar-height: 24px;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
.has-system-bars > [style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-bar-height) !important;
}

.status-bar,
.home-bar,
.system-banner {
  position: fixed;
  z-index: 10000;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--status-bar-height);
  padding: 0 28px 0 34px;
  color: white;
  font-size: 15px;
  font-weight: 500;
  pointer-events: none;
}

.status-bar time {
  flex: 1;
}

.status-bar time::before {
  content: attr(datetime);
}

.home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  color-scheme: light dark;
  background: light-dark(#14262b, #f2f6f7);
  pointer-events: none;
}

.system-banner,
.system-dialog {
  box-sizing: border-box;
  border: 0;
  border-radius: 22px;
  color-scheme: light dark;
  background: light-dark(#f7f8f9, #33383b);
  box-shadow: 0 8px 28px #0005;
  color: light-dark(#14262b, #f2f6f7);
  font: 15px/20px Roboto;
}

.system-banner {
  top: calc(var(--status-bar-height, 4px) + 4px);
  left: 8px;
  display: flex;
  align-items: center;
  gap: 12px;
  width: calc(100% - 16px);
  padding: 12px 14px;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}

.system-banner > span {
  display: grid;
}

.system-banner-body {
  max-height: 40px;
  overflow: hidden;
  overflow-wrap: anywhere;
}

.system-dialog {
  width: 300px;
  padding: 20px 20px 8px;
}

.system-dialog::backdrop {
  background: #0007;
}

.system-dialog label {
  display: grid;
  gap: 14px;
  font-size: 17px;
  font-weight: 500;
}

.system-dialog input {
  padding: 12px;
  border: 1px solid #8888;
  border-radius: 12px;
  font: 20px Roboto;
}

.system-dialog footer {
  display: flex;
  justify-content: end;
  margin-top: 8px;
}

.system-dialog button {
  padding: 14px;
  border: 0;
  background: none;
  color: light-dark(#00707f, #66d9e8);
  font: 500 15px Roboto;
  cursor: pointer;
}
