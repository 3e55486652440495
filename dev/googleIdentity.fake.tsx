import type { ReactNode } from 'react';
import { Button } from '../components/common';
import { httpClient } from '../services/httpClient';
import type { GoogleIdentity, SignInButtonProps } from '../types/adapters';
import { createPrompt } from './prompt';

export interface GoogleAccount {
  email: string;
  name: string;
}

export const accountPrompt = createPrompt<void, GoogleAccount | null>();

function SignInButton(props: SignInButtonProps): ReactNode {
  return <Button {...props} variant="outline" icon="logo-google" label="Continue with Google" />;
}

export const fakeGoogleIdentity: GoogleIdentity = {
  SignInButton,
  async requestIdToken() {
    const account = await accountPrompt.requestResult();
    if (!account) return null;
    return (await httpClient.post<{ idToken: string }>('/dev/id-token', account)).data.idToken;
  },
};
