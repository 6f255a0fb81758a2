/** Makes the app able to start with no network. An installed phone app already is. */
export function installOfflineApp(): void {}
