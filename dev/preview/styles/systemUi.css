.notification,
.date-picker {
  box-sizing: border-box;
  border: 0;
  border-radius: 22px;
  background: light-dark(#fff, #2b2c2f);
  color: light-dark(#1c1b1f, #ececf0);
  font:
    14px/1.4 system-ui,
    sans-serif;
  box-shadow: 0 6px 24px #0005;
}
:is(.notification, .date-picker) button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: light-dark(#1a56b8, #a8c7fa);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
:is(.notification, .date-picker) button:hover {
  background: #8882;
}
:is(.notification, .date-picker) footer {
  display: flex;
}

.notification {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  z-index: 10000;
  padding: 14px 6px 4px;
}
.is-framed .notification {
  top: 52px;
}
.notification :is(small, strong, p) {
  display: block;
  margin: 0 12px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.notification footer :last-child {
  margin-left: auto;
}

.date-picker {
  width: min(328px, 100vw - 16px);
  max-width: none;
  padding: 20px 12px 8px;
}
.date-picker::backdrop {
  background: #0007;
}
.date-picker label {
  display: grid;
  gap: 8px;
  margin: 0 12px 8px;
}
.date-picker input {
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: #8882;
  color: inherit;
  font: inherit;
  font-size: 26px;
}
.date-picker footer {
  justify-content: end;
}
.month-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.month-grid {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  grid-template-rows: 24px repeat(6, 40px);
  text-align: center;
}
.date-picker .month-grid button {
  min-height: 0;
  padding: 0;
  color: inherit;
  font-weight: 400;
}
.date-picker .month-grid [aria-pressed='true'] {
  background: light-dark(#1a56b8, #a8c7fa);
  color: light-dark(#fff, #062e6f);
}

.keyboard {
  position: fixed;
  inset: auto 0 0;
  z-index: 10000;
  align-content: center;
  background: light-dark(#d1d4da, #2b2c2f);
  color: light-dark(#44464b, #b4b6bc);
  font:
    14px system-ui,
    sans-serif;
  text-align: center;
}
.keyboard::after {
  content: 'System keyboard';
}
