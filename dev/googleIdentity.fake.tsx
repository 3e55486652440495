import type { ReactNode } from 'react';
import { Icon } from '../components/common';
import { httpClient } from '../services/httpClient';
import type { GoogleIdentity } from '../types/adapters';
import { createPrompt } from './prompt';

export interface GoogleAccount {
  email: string;
  name: string;
}

export const accountPrompt = createPrompt<void, GoogleAccount | null>();

function Logo(): ReactNode {
  return <Icon name="logo-google" color="primary" />;
}

export const fakeGoogleIdentity: GoogleIdentity = {
  Logo,
  async requestIdToken() {
    const account = await accountPrompt.requestResult();
    if (!account) return null;
    return (await httpClient.post<{ idToken: string }>('/dev/id-token', account)).data.idToken;
  },
};
