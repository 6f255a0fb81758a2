import { Linking } from 'react-native';
import { serverUrl } from './client';

export type PublicPage = 'terms' | 'privacy' | 'support';

/** Opens one of the server's public pages in the browser. */
export function openPage(page: PublicPage): void {
  void Linking.openURL(`${serverUrl}/${page}`);
}
