import {
  changePasswordSchema,
  deleteAccountSchema,
  identitySchema,
  joinSchema,
  loginSchema,
  sessionSchema,
  signUpSchema,
  type LoginRequest,
  type Session,
} from '@truckload/core/sync';

import { withFormerCompanies } from '../accounts/former-companies';
import { changePassword, deleteAccount } from '../accounts/own-account';
import { join, logIn, signUp } from '../accounts/sign-in';
import type { Attempt } from '../accounts/throttle';
import { deleteSession } from '../store/sessions';
import { NO_CONTENT, PUBLIC, type Routes } from './context';

const SESSION = { 200: sessionSchema };

export const authRoutes: Routes = async (api, { db, throttle }) => {
  function entering<Body extends LoginRequest>(enter: (attempt: Attempt, body: Body) => Promise<Session>) {
    return async ({ body, ip }: { body: Body; ip: string }): Promise<Session> => {
      const attempt = { db, throttle, address: ip };
      return withFormerCompanies(attempt, body, await enter(attempt, body));
    };
  }

  api.post(
    '/auth/signup',
    {
      config: PUBLIC,
      schema: { summary: 'Create a company and its admin', body: signUpSchema, response: SESSION },
    },
    entering(signUp),
  );

  api.post(
    '/auth/login',
    { config: PUBLIC, schema: { summary: 'Sign in', body: loginSchema, response: SESSION } },
    entering(logIn),
  );

  api.post(
    '/auth/join',
    {
      config: PUBLIC,
      schema: { summary: 'Join, or reset a password, with a code', body: joinSchema, response: SESSION },
    },
    entering(join),
  );

  api.get(
    '/auth/session',
    { schema: { summary: 'Check a token, and learn whose it is', response: { 200: identitySchema } } },
    ({ caller: { company, member } }) => ({ company, member }),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'Revoke this token', response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await deleteSession(db, caller.tokenHash);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/password',
    { schema: { summary: 'Change your password', body: changePasswordSchema, response: NO_CONTENT } },
    async ({ body, caller, ip }, reply) => {
      await changePassword({ db, throttle, address: ip }, caller, body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/delete-account',
    { schema: { summary: 'Delete your account', body: deleteAccountSchema, response: NO_CONTENT } },
    async ({ body, caller, ip }, reply) => {
      await deleteAccount({ db, throttle, address: ip }, caller, body.password);
      return reply.code(204).send();
    },
  );
};
