body.framed {
  --phone-height: min(844px, 100vh - 56px);
  --phone-left: max(40px, 50vw - 700px);
  --panel-page: #edf2f5;
  --panel-card: #fff;
  --panel-line: #c3ced8;
  --panel-ink: #131a24;
  --panel-muted: #566170;
  --panel-accent: #0667ce;
  --panel-tint: #e2f1ff;
  --panel-caution: #9a5b00;
  background: var(--panel-page);
}

@media (prefers-color-scheme: dark) {
  body.framed {
    --panel-page: #171a1f;
    --panel-card: #22262c;
    --panel-line: #4a525e;
    --panel-ink: #f4f7fa;
    --panel-muted: #a7b1be;
    --panel-accent: #5cb8ff;
    --panel-tint: #24384a;
    --panel-caution: #ffc15e;
  }
}

/* The app's root and each of its modals, which react-native-web adds to the body. */
body.framed > :is(#root, div) {
  position: fixed;
  top: calc(50vh - var(--phone-height) / 2);
  left: var(--phone-left);
  width: 390px;
  height: var(--phone-height);
  border-radius: 28px;
  contain: strict;
}

body.framed > #root {
  box-shadow:
    0 0 0 9px #0b0e13,
    0 0 0 11px #566170,
    0 20px 50px 8px rgb(11 14 19 / 25%);
}

body.framed > div:empty:not(#root) {
  display: none;
}

.panel {
  position: fixed;
  inset: 0 0 0 calc(var(--phone-left) + 430px);
  padding: max(20px, 50vh - 432px) calc(var(--phone-left) - 12px) 20px 0;
  overflow-y: auto;
  color: var(--panel-ink);
  color-scheme: light dark;
  font:
    14px/1.4 Rubik-Regular,
    system-ui,
    sans-serif;
}

.panel :is(h2, h3, strong, dd) {
  margin: 0;
  font-family: Rubik-Medium, system-ui, sans-serif;
  font-weight: 500;
}

.panel h2 {
  font-size: 22px;
}

.panel h3 {
  font-size: 16px;
}

.panel p {
  margin: 0;
  color: var(--panel-muted);
  font-size: 13px;
}

.panel .panel-caution {
  color: var(--panel-caution);
}

.panel-cards {
  margin-top: 16px;
  columns: 310px;
  column-gap: 12px;
}

.panel-cards > section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 18px;
  background: var(--panel-card);
  break-inside: avoid;
}
