#simulator {
  --surface: #fff;
  --control: #ebefea;
  --text: #1b2420;
  --text-secondary: #56615a;
  --primary: #2e7d32;
  --error: #b71c1c;
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  #simulator {
    --surface: #1b2320;
    --control: #2a3430;
    --text: #f2f5f1;
    --text-secondary: #aeb9b1;
    --primary: #81c784;
    --error: #ffb4ab;
  }
}

.simulator-toggle {
  position: fixed;
  z-index: 10002;
  top: 0;
  left: 50%;
  translate: -50%;
  padding: 6px 22px;
  border: 0;
  border-radius: 0 0 16px 16px;
  background: #000;
  color: #fff;
  font: inherit;
  cursor: pointer;
}

.simulator-toggle[aria-expanded='false'] + .simulator-panel {
  display: none;
}

.simulator-panel {
  position: fixed;
  z-index: 10001;
  inset: 0;
  box-sizing: border-box;
  padding: 32px 20px 8px;
  overflow-y: auto;
  background: var(--surface);
  scrollbar-width: thin;

  & > * {
    padding: 10px 0;
  }
  & > * + * {
    border-top: 1px solid var(--control);
  }
  & h1 {
    margin: 0 0 4px;
    font-size: 20px;
    line-height: 26px;
  }
  & h2,
  & summary {
    margin: 2px 0;
    font-size: inherit;
    font-weight: 600;
  }
  & summary small {
    float: right;
    font-weight: 400;
  }
  & p,
  & small {
    margin: 0;
    color: var(--text-secondary);
    font-size: 13px;
    font-variant-numeric: tabular-nums;
  }
  & [role='alert'] {
    color: var(--error);
  }
  & a,
  & code {
    color: var(--primary);
    font-size: 15px;
    font-weight: 700;
  }
  & ol {
    margin: 0;
    padding: 0;
  }
  & li {
    display: grid;
    grid-template-columns: 38px 1fr auto;
    gap: 8px;
    padding: 4px 0;
    overflow-wrap: anywhere;
  }
  & button,
  & select,
  & summary,
  & label {
    cursor: pointer;
  }
  & button,
  & select,
  & [type='number'] {
    box-sizing: border-box;
    height: 34px;
    padding: 0 10px;
    border: 0;
    border-radius: 10px;
    background: var(--control);
    color: inherit;
    font: inherit;
  }
  & progress {
    display: block;
    width: 100%;
    height: 12px;
    accent-color: var(--primary);
  }
  & [role='switch'] {
    width: 36px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle, var(--surface) 8px, transparent 9px) left / 22px no-repeat
      #7c877f;
    transition: background 150ms;
  }
  & [role='switch']:checked {
    background-color: var(--primary);
    background-position: right;
  }
  & .simulator-primary {
    width: 68px;
    background: var(--primary);
    color: var(--surface);
    font-weight: 600;
  }
}

.simulator-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  padding: 4px 0;
}

.simulator-wide {
  flex: 1;
  min-width: 0;
}

.simulator-selectable {
  user-select: all;
}

@media (min-width: 820px) {
  .has-phone-frame .simulator-toggle {
    display: none;
  }

  .has-phone-frame #simulator .simulator-panel {
    position: static;
    display: block;
    width: 350px;
    height: min(844px, 100vh - 56px);
    margin-left: 40px;
    padding-top: 10px;
    border-radius: 24px;
    box-shadow: 0 8px 32px #0b140f1f;
  }
}
