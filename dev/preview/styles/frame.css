body:has(.phone) {
  --background: light-dark(#e4e1d8, #1a1b1a);
  --foreground: light-dark(#1b1a17, #e8e8e4);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: var(--background);
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  overflow: hidden;
  border: 10px solid #111;
  border-radius: 52px;
  outline: 1px solid #555;
  background: #111;
  box-shadow: 0 20px 50px #0004;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.status-bar,
.home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}
.status-bar {
  top: 10px;
  width: 110px;
  height: 30px;
  background: #000;
}
.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #ddd;
  mix-blend-mode: difference;
}

/* A fixed height keeps the controls in place while the alert list changes. */
.panel {
  box-sizing: border-box;
  width: 316px;
  height: min(864px, 100vh - 24px);
  padding: 16px 4px;
  overflow-y: auto;
  color: var(--foreground);
  font: 13px/1.5 JetBrainsMono-Regular;
  font-variant-ligatures: none;
}
.panel h1 {
  margin: 0 0 8px;
  font: 16px/24px PressStart2P-Regular;
}
.panel h2 {
  margin: 24px 0 8px;
  font: 12px/16px JetBrainsMono-SemiBold;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.panel :is(p, ul, dl, dd) {
  margin: 0;
  padding: 0;
}
.panel :is(p, dt, time) {
  color: light-dark(#55534d, #a9aaa5);
}
.panel :is(label, li, dl > div, .row, .button-row) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 30px;
}
.panel .button-row {
  margin-top: 8px;
}
.panel :is(button, select) {
  padding: 6px 10px;
  border: 2px solid var(--foreground);
  border-radius: 8px;
  background: var(--background);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel select {
  padding: 2px 4px;
}
.panel button {
  flex: auto;
  min-height: 38px;
  font-family: JetBrainsMono-SemiBold;
}
.panel button.primary {
  background: var(--foreground);
  color: var(--background);
}
.panel button:hover {
  opacity: 0.8;
}
.panel button:disabled {
  opacity: 0.5;
}
.panel input {
  width: 20px;
  height: 20px;
  margin: 0;
  padding: 3px;
  border: 2px solid var(--foreground);
  border-radius: 4px;
  appearance: none;
  cursor: pointer;
}
.panel input:checked {
  background: var(--foreground) content-box;
}
.panel li span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.panel time {
  flex: none;
}
.panel dd {
  user-select: all;
}
