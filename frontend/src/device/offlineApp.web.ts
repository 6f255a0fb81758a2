/** The worker downloads the whole app, so it waits until someone has signed in. */
export function installOfflineApp(): void {
  // Only an export has a worker, and browsers allow one only over HTTPS or on localhost.
  if (__DEV__ || !isSecureContext) return;
  navigator.serviceWorker.register('/service-worker.js').catch(() => {
    // With no network the installed worker stays. The next launch tries again.
  });
}
