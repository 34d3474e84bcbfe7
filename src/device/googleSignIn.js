import { Refusal } from '@klubbslag/functions/rules/refusal';
import { applicationId } from 'expo-application';
import {
  AuthRequest,
  exchangeCodeAsync,
  Prompt,
  TokenError,
} from 'expo-auth-session';
import { withTimeout } from '../services';
import { googleClientId } from './settings';

const GOOGLE = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** The code flow with PKCE, which is the one that Google allows an installed app. */
export async function requestGoogleIdToken() {
  const client = {
    clientId: googleClientId(),
    redirectUri: `${applicationId}:/oauthredirect`,
  };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(GOOGLE);
  if (result.type !== 'success') return null;

  const exchange = exchangeCodeAsync(
    {
      ...client,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier },
    },
    GOOGLE,
  ).catch(error => {
    throw error instanceof TokenError ? error : new Refusal('offline');
  });
  return (await withTimeout(exchange)).idToken;
}
