.preview-notice {
  position: fixed;
  z-index: 10000;
  inset: 16px 16px auto;
  width: fit-content;
  max-width: min(560px, 100vw - 32px);
  margin: 0 auto;
  padding: 12px 18px;
  border-radius: 14px;
  background: #131a24;
  color: #fff;
  font:
    14px/1.4 Rubik-Regular,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.preview-notice[role='alert'] {
  background: #c42b3b;
}
