import { Platform } from 'react-native';

// Signing in changes a browser's address. A phone keeps its launch link by itself.
let launchPath = Platform.OS === 'web' ? location.pathname + location.search : undefined;

/** The address that the app was opened at. It is given once, so it is never the next member's. */
export function takeLaunchPath(): string | undefined {
  const path = launchPath;
  launchPath = undefined;
  return path;
}
