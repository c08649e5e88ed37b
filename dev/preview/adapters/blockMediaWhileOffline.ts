import type { NetworkMonitor } from '@/platform';

/** Images and audio bypass the HTTP adapter, so airplane mode has to fail their requests here. */
export function blockMediaWhileOffline(apiUrl: string, networkMonitor: NetworkMonitor): void {
  const mediaUrl = `${apiUrl}/media/`;
  const fetchFromNetwork = window.fetch.bind(window);

  window.fetch = (input, init) =>
    !networkMonitor.isOnline() && String(input).startsWith(mediaUrl)
      ? Promise.reject(new TypeError('Airplane mode is on'))
      : fetchFromNetwork(input, init);

  function failPendingImages(): void {
    if (networkMonitor.isOnline()) return;
    for (const image of Array.from(document.images)) {
      if (!image.complete && image.src.startsWith(mediaUrl)) image.src = 'data:,';
    }
  }

  new MutationObserver(failPendingImages).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['src'],
  });
}
