.panel-row,
.panel dl > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.panel-row {
  min-height: 28px;
}

.panel-row > :first-child {
  flex: 1;
}

.panel dl {
  margin: 0;
}

.panel :is(select, input, button) {
  box-sizing: border-box;
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--panel-page);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
  cursor: pointer;
}

.panel :is(select, input),
.panel-segments {
  width: 200px;
}

.panel :focus-visible,
.panel-drop:focus-within {
  outline: 2px solid var(--panel-accent);
  outline-offset: 1px;
}

.panel input:invalid {
  outline: 2px solid var(--panel-caution);
}

.panel button:active {
  opacity: 0.7;
}

.panel input[role='switch'] {
  width: 40px;
  height: 24px;
  padding: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, var(--panel-card) 9px, transparent 9.5px)
    left / 24px no-repeat var(--panel-line);
  transition: background 120ms;
}

.panel input[role='switch']:checked {
  background-color: var(--panel-accent);
  background-position: right;
}

.panel-segments {
  display: flex;
  border-radius: 10px;
  background: var(--panel-page);
}

.panel-segments > button {
  flex: 1;
}

.panel button[aria-pressed='true'] {
  background: var(--panel-accent);
  color: var(--panel-card);
}

.panel-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel-actions:empty {
  display: none;
}

.panel .panel-actions > button {
  flex: auto;
  background: var(--panel-tint);
  color: var(--panel-accent);
  font-size: 13px;
}

.panel-drop {
  position: relative;
  padding: 14px;
  border: 1.5px dashed var(--panel-line);
  border-radius: 14px;
  color: var(--panel-muted);
  font-size: 13px;
  text-align: center;
}

.panel-drop:hover {
  border-color: var(--panel-accent);
}

.panel-drop > strong {
  display: block;
  color: var(--panel-accent);
  font-size: 14px;
}

.panel .panel-drop > input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
}
