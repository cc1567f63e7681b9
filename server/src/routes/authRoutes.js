// Signing in and out, and the member's own account.
import {
  DISPLAY_NAME_FIELD,
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
  tidyEmail,
} from '@dealer-car-buying/rules/accounts';
import { z } from 'zod';
import { actionId, settle } from '../controllers/actionController.js';
import * as auth from '../controllers/authController.js';
import { fromField, storableText } from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

const email = fromField(EMAIL_FIELD);
const password = fromField(NEW_PASSWORD_FIELD);
const code = z.string().trim();

export const authRoutes = [
  ...routesWith({ access: 'public' }, [
    {
      method: 'get',
      path: '/operator',
      summary: 'Who runs this server, and what the sign-in screen should offer',
      handler: auth.showOperator,
    },
    {
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in',
      body: z.object({ email: z.string().transform(tidyEmail), password: z.string() }),
      handler: auth.logIn,
    },
    {
      method: 'post',
      path: '/auth/activate',
      summary: 'Set a password with an invitation or reset code, and sign in',
      body: z.object({ code, password }),
      handler: auth.activateAccount,
    },
    {
      method: 'post',
      path: '/auth/link',
      summary: "Whom a link's code is for, or why it will not work, without using it",
      body: z.object({ code }),
      handler: auth.showLink,
    },
    {
      method: 'post',
      path: '/auth/setup',
      summary: 'Create the first admin with the code that the server printed, and sign in',
      body: z.object({
        code,
        email,
        displayName: fromField(DISPLAY_NAME_FIELD).optional(),
        password,
      }),
      handler: auth.setUp,
    },
    {
      method: 'post',
      path: '/auth/revoke',
      summary:
        "End a sign-in by its account's `signOutKey`, from a device that has dropped the token",
      body: z.object({ signOutKey: storableText }),
      handler: auth.revoke,
    },
    {
      method: 'post',
      path: '/auth/forgot',
      summary: 'Mail a reset link, if the email has an account',
      body: z.object({ email }),
      handler: auth.askForReset,
    },
  ]),
  ...routesWith({ access: 'useAccount' }, [
    {
      method: 'post',
      path: '/auth/logout',
      summary: 'Sign this device out',
      handler: auth.logOut,
    },
    { method: 'get', path: '/me', summary: 'The signed-in member', handler: auth.showMe },
    {
      method: 'patch',
      path: '/me',
      summary: "Change the member's own name or notification toggle",
      body: z
        .object({
          displayName: fromField({ ...DISPLAY_NAME_FIELD, required: true }),
          notificationsEnabled: z.boolean().transform(Number),
        })
        .partial(),
      handler: auth.editMe,
    },
    {
      method: 'post',
      path: '/me/password',
      summary: 'Change the password, which signs out other devices',
      body: z.object({ currentPassword: z.string(), password }),
      handler: auth.replaceOwnPassword,
    },
    {
      method: 'post',
      path: '/me/actions/:id/settle',
      summary:
        'Whether the call with this Action-Id was saved. If it was not, it now never will be',
      params: z.object({ id: actionId }),
      handler: settle,
    },
  ]),
];
