import { deletionPreviewSchema } from '../schemas/accountDeletion.js';
import {
  profileChangesSchema,
  sessionSchema,
  signInRequestSchema,
  userSchema,
} from '../schemas/users.js';
import { deleteAccount, previewAccountDeletion } from '../services/accounts/deletion.js';
import { getProfile, updateProfile } from '../services/accounts/profile.js';
import { signInWithGoogle, signOut } from '../services/accounts/sessions.js';
import { defineRoute } from './framework/defineRoute.js';

export const accountRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/google',
    operationId: 'signInWithGoogle',
    summary: 'Exchange a Google ID token for a session',
    access: 'public',
    body: signInRequestSchema,
    response: sessionSchema,
    handle: ({ context, body }) => signInWithGoogle(context, body.idToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the current session',
    access: 'user',
    response: null,
    handle: ({ context, caller }) => signOut(context, caller),
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getProfile',
    summary: 'Get the signed-in user',
    access: 'user',
    response: userSchema,
    handle: ({ context, caller }) => getProfile(context, caller),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: "Change the signed-in user's profile",
    access: 'user',
    body: profileChangesSchema,
    response: userSchema,
    handle: ({ context, caller, body }) => updateProfile(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/deletion',
    operationId: 'previewAccountDeletion',
    summary: 'Get what deleting the account would do',
    access: 'user',
    response: deletionPreviewSchema,
    handle: ({ context, caller }) => previewAccountDeletion(context, caller),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Delete the signed-in user's account",
    access: 'user',
    response: null,
    handle: ({ context, caller }) => deleteAccount(context, caller),
  }),
];
