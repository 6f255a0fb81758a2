/** A new release takes over only at a launch: a running page still needs its own files. */
async function adoptWaitingRelease(): Promise<void> {
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!waiting) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** The worker downloads the whole app, so it waits until someone has signed in. */
export function installOfflineApp(): void {
  // Only an export has a worker, and browsers allow one only over HTTPS or on localhost.
  if (__DEV__ || !isSecureContext) return;
  // With no network the installed worker stays, and the next launch tries again.
  void Promise.allSettled([
    adoptWaitingRelease(),
    navigator.serviceWorker.register('/service-worker.js'),
  ]);
}
