// Signing in and out, and the member's own account.
import { NEW_PASSWORD_FIELD, tidyEmail } from '@dealer-car-buying/rules/accounts';
import { z } from 'zod';
import * as auth from '../controllers/authController.js';
import { fromField } from '../utils/schemas.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: z.object({ email: z.string().transform(tidyEmail), password: z.string() }),
    handler: auth.withPassword,
  },
  {
    method: 'post',
    path: '/auth/activate',
    summary: 'Set a password with an invitation or reset code, and sign in',
    access: 'public',
    body: z.object({ code: z.string().trim(), password: fromField(NEW_PASSWORD_FIELD) }),
    handler: auth.withCode,
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'Sign this device out',
    access: 'useAccount',
    handler: auth.endSession,
  },
  {
    method: 'get',
    path: '/me',
    summary: 'The signed-in member',
    access: 'useAccount',
    handler: auth.showMe,
  },
];
