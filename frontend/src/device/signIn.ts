import { APP_RETURN_URL, WEB_RETURN_PATH } from '@porescore/core/contract/providers';
import { AuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

// In a browser the pop-up ends by loading the app, which here hands the answer to its opener.
maybeCompleteAuthSession();

/** Leads the member through a provider in the system's browser. Gives null if they back out. */
export async function authorise(serverUrl: string, startPath: string) {
  const isWeb = Platform.OS === 'web';
  const request = new AuthRequest({
    clientId: 'porescore',
    redirectUri: isWeb ? location.origin + WEB_RETURN_PATH : APP_RETURN_URL,
  });
  const result = await request.promptAsync({
    authorizationEndpoint: (serverUrl || location.origin) + startPath,
  });
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  const code = result.type === 'success' && result.params.code;
  const { codeVerifier } = request;
  return code && codeVerifier ? { code, codeVerifier } : null;
}
