import './phoneFrame.css';

const WIDE_WINDOW_QUERY = '(min-width: 820px)';

export function needsPhoneFrame(): boolean {
  return window.parent === window && matchMedia(WIDE_WINDOW_QUERY).matches;
}

/** The app runs in an iframe, so that its window has the dimensions of a phone. */
export function mountPhoneFrame(): void {
  const frame = Object.assign(document.createElement('iframe'), {
    className: 'phone-frame',
    title: 'Phone',
    src: location.href,
  });
  document.body.className = 'has-phone-frame';
  document.body.replaceChildren(frame);
  // The iframe has received any deep link. A reload must not open it a second time.
  history.replaceState(null, '', '/');
}
