* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font: 16px/1.5 var(--fonts);
  overflow-wrap: anywhere;
}
main {
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  background: var(--surface);
  overflow: clip;
}
svg {
  display: block;
  width: 100%;
  height: auto;
}
h1 {
  font-size: 28px;
  line-height: 34px;
}
h2 {
  font-size: 18px;
  line-height: 24px;
}
p,
dt,
small {
  color: var(--textSecondary);
}
dt,
small {
  display: block;
  font-size: 14px;
  font-weight: 400;
  line-height: 20px;
}
.sheet {
  position: relative;
  display: grid;
  gap: 16px;
  margin-top: -24px;
  padding: 24px;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
}
.brand {
  display: grid;
  grid-template-columns: 48px 1fr;
  gap: 12px;
  align-items: center;
}
.brand strong {
  font-size: 22px;
  line-height: 28px;
}
.button {
  padding: 16px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--onPrimary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button:hover,
.button:active {
  background: var(--primaryStrong);
}
.mode {
  color: var(--primary);
}
.description {
  white-space: pre-line;
}
.statistics {
  display: grid;
  grid-template-columns: 1fr 1fr;
}
.statistics div {
  display: flex;
  flex-direction: column-reverse;
}
.statistics div + div {
  padding-left: 16px;
  border-left: 1px solid var(--divider);
}
.statistics dd {
  font-size: 22px;
  font-weight: 700;
  line-height: 28px;
}
.stops {
  padding: 0;
  list-style: none;
  counter-reset: stop;
}
.stops li {
  display: flex;
  gap: 12px;
  padding-bottom: 16px;
  font-weight: 600;
  line-height: 28px;
  counter-increment: stop;
}
.stops li:not(:last-child) {
  background: linear-gradient(var(--primary), var(--primary)) 13px 0 / 2px 100% no-repeat;
}
.stops li::before {
  content: counter(stop);
  flex: 0 0 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--primaryStrong);
  color: var(--surface);
  font-size: 14px;
  text-align: center;
}
.outline {
  background: var(--primaryContainer);
}
.outline polyline {
  fill: none;
  stroke: var(--primary);
  stroke-width: 5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.outline .casing {
  stroke: var(--surface);
  stroke-width: 9;
}
.outline circle {
  fill: var(--primaryStrong);
  stroke: var(--surface);
  stroke-width: 2;
}
.outline .number {
  fill: var(--surface);
  font-size: 14px;
  font-weight: 700;
  text-anchor: middle;
  dominant-baseline: central;
}
.outline .credit {
  fill: var(--primaryStrong);
  font-size: 11px;
}
@media (min-width: 480px) {
  body {
    padding: 32px;
  }
  main {
    min-height: 0;
    border-radius: 24px;
    box-shadow: 0 2px 10px rgb(0 0 0 / 17%);
  }
}
