.surface {
  --surface-card: var(--panel-card);
  --surface-muted: var(--panel-muted);
  font-size: 13px;
  line-height: 1.25;
}

:is(.surface-lock, .surface-watch, .surface-speech).surface {
  --surface-card: #22262c;
  --surface-muted: #b9c2ce;
  color: #f4f7fa;
  color-scheme: dark;
}

.panel .surface button {
  height: auto;
  padding: 12px;
  border-radius: 20px;
  background: var(--surface-card);
  text-align: left;
}

.surface strong {
  font-size: 14px;
}

.surface b {
  font: 22px/1.15 Rubik-SemiBold;
  white-space: nowrap;
}

.surface small {
  color: var(--surface-muted);
  font-size: 11px;
}

.surface-ring {
  display: grid;
  flex: none;
  place-items: center;
}

.surface-ring > * {
  grid-area: 1 / 1;
}

.surface-ring > :first-child,
.surface-trend {
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.surface-ring > :first-child {
  rotate: -90deg;
  stroke-width: 4;
}

.surface-row,
.surface-streak,
.surface-streak > span {
  display: flex;
  align-items: center;
  gap: 9px;
}

.surface-row > :is(.surface-caption, .surface-activity) {
  flex: 1;
}

.surface-streak {
  gap: 2px;
  font-size: 11px;
  white-space: nowrap;
}

.surface-caption,
.surface-activity {
  display: grid;
  gap: 1px;
}

.surface-header {
  display: flex;
  align-items: start;
  justify-content: space-between;
}

.surface-prompt,
.surface-columns > span {
  display: grid;
  flex: 1;
  place-content: start center;
  justify-items: center;
  gap: 2px;
  text-align: center;
}

.surface-prompt {
  align-content: center;
}

.surface-columns {
  display: flex;
  margin-block: auto;
}

.surface-columns .surface-ring,
.surface-prompt > svg {
  margin-bottom: 4px;
}

.surface-home {
  display: grid;
  grid: auto-flow minmax(136px, auto) / repeat(2, minmax(0, 1fr));
  gap: 12px;
  padding: 14px;
  border-radius: 26px;
  background: linear-gradient(150deg, #ffb88c, #8f7bea 45%, #1f5fc4);
}

.surface-widget {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  box-shadow: 0 4px 14px rgb(11 14 19 / 18%);
}

.surface-widget:first-child {
  grid-column: span 2;
}

.surface-lock {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 10px 10px 14px;
  border-radius: 26px;
  background: linear-gradient(170deg, #173a8a, #4a3a9e 55%, #a3566b);
}

.surface-lock time {
  font: 64px/0.95 Rubik-Medium;
}

.panel .surface-lock button {
  width: 100%;
  background: rgb(16 18 26 / 72%);
}

.surface-island {
  display: flex;
  width: 132px;
  height: 32px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 10px;
  padding: 0 10px 0 6px;
  border-radius: 16px;
  background: #000;
}

/* iOS draws lock screen widgets in one colour. */
.surface-accessories {
  margin-bottom: 16px;
  filter: grayscale(1) brightness(2);
}

.surface-activity {
  gap: 6px;
}

.surface-activity > small {
  justify-self: end;
}

.surface progress {
  width: 100%;
  height: 4px;
  margin-block: 4px;
  appearance: none;
}

.surface progress::-webkit-progress-value {
  background: currentcolor;
}

.surface-schedule {
  margin: 0;
  padding: 0;
}

.surface-schedule > li {
  display: flex;
  justify-content: space-between;
  padding-block: 3px;
}

.surface-watch {
  position: relative;
  justify-self: center;
  margin-block: 4px;
  padding: 9px;
  border: 4px solid #6c737f;
  border-radius: 56px;
  background: #000;
}

/* The crown. */
.surface-watch::after {
  content: '';
  position: absolute;
  top: 56px;
  right: -13px;
  width: 9px;
  height: 40px;
  border-radius: 0 5px 5px 0;
  background: repeating-linear-gradient(#6c737f 0 2px, #4a525e 2px 4px);
}

.surface-watch > div {
  display: flex;
  box-sizing: border-box;
  width: 198px;
  height: 242px;
  flex-direction: column;
  gap: 4px;
  padding: 12px 2px 24px;
  border-radius: 42px;
  overflow-y: auto;
  scrollbar-width: none;
}

.surface-watch > div > div {
  padding: 8px 10px;
  border-radius: 14px;
  background: var(--surface-card);
}

.surface-watch > div > :is(strong, small) {
  padding-block: 2px;
  text-align: center;
}

.surface-watch-android,
.surface-watch-android > div {
  border-radius: 50%;
}

.surface-watch-android > div {
  width: 242px;
  padding: 20px 22px 44px;
}

.surface-watch-android::after {
  top: calc(50% - 20px);
}

.surface-watch-android > div > div {
  border-radius: 24px;
}

.surface-premium {
  justify-content: center;
  color: #ffd166;
}

.surface-speech {
  display: grid;
  gap: 4px;
  padding: 12px 14px;
  border-radius: 18px;
  background: #0b0e13;
}
