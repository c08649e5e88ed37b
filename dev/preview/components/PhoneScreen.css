.phone-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  isolation: isolate;
  overflow: clip;
}

.phone-app * {
  scrollbar-width: none;
}

/* A modal moves the focus to one of its containers, which a phone does not outline. */
body > div:not(#root, #simulator) div:not([role='button']):focus {
  outline: none;
}

/* The filter makes the system bars dark on a light screen and light on a dark one. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: blur(24px) grayscale(1) invert(1) contrast(100);
}

.status-bar {
  --time: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='34' height='14' fill='none' stroke='black' stroke-width='1.9' stroke-linecap='round' stroke-linejoin='round'%3E%3Ccircle cx='4.8' cy='5' r='3.4'/%3E%3Cpath d='M7.8 6.7 4.2 12.5M12 4.6v.2M12 9.8v.2M22 12.5V1.6L15.6 10h8M27 3.6l3-2v10.9'/%3E%3C/svg%3E");
  --battery: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='26' height='12'%3E%3Crect width='23' height='12' rx='3.6'/%3E%3Cpath d='M24 4a2 2 0 0 1 0 4'/%3E%3C/svg%3E");
  --signal: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='18' height='12' stroke='black' stroke-width='3' stroke-linecap='round'%3E%3Cpath d='M1.5 10.5V9M6.5 10.5V7M11.5 10.5V4.3M16.5 10.5v-9'/%3E%3C/svg%3E");
  inset: 0 0 auto;
  mask:
    var(--time) left 36px center no-repeat,
    var(--battery) right 26px center no-repeat,
    var(--signal) right 60px center no-repeat;
}

.status-bar[data-offline='true'] {
  --signal: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='18' height='16'%3E%3Cpath d='M16 6.6a1.4 1.4 0 0 1 0 2.8h-4.5L7.5 16H6l2-6.6H3.5L2 11.5H.5L1.5 8l-1-3.5H2l1.5 2.1H8L6 0h1.5l4 6.6z'/%3E%3C/svg%3E");
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.lock-screen {
  position: fixed;
  /* Above react-native-web's modals. */
  z-index: 10000;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 14vh 16px 56px;
  background: linear-gradient(#0b140f, #1b5e20);
  color: #fff;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

.lock-screen time {
  margin-bottom: auto;
  font-size: 76px;
  font-weight: 600;
  text-align: center;
}

.lock-screen p,
.lock-screen button {
  margin: 0;
  padding: 14px 18px;
  border: 0;
  border-radius: 20px;
  background: #0b140f66;
  color: inherit;
  font: inherit;
}

.lock-screen strong {
  display: block;
}

.lock-screen button {
  background: #fff;
  color: #1b5e20;
  font-weight: 600;
  cursor: pointer;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}
