import {
  changePasswordSchema,
  deleteAccountSchema,
  identitySchema,
  joinSchema,
  loginSchema,
  sessionSchema,
  signUpSchema,
} from '@truckload/core/sync';

import { changePassword, deleteAccount } from '../accounts/own-account';
import { join, logIn, signUp } from '../accounts/sign-in';
import { deleteSession } from '../store/sessions';
import { NO_CONTENT, PUBLIC, type Routes } from './context';

const SESSION = { 200: sessionSchema };

export const authRoutes: Routes = async (api, { db, throttle }) => {
  api.post(
    '/auth/signup',
    {
      config: PUBLIC,
      schema: { summary: 'Create a company and its admin', body: signUpSchema, response: SESSION },
    },
    async ({ body, ip }) => {
      await throttle.signUp(ip);
      return signUp(db, body);
    },
  );

  api.post(
    '/auth/login',
    { config: PUBLIC, schema: { summary: 'Sign in', body: loginSchema, response: SESSION } },
    ({ body, ip }) => throttle.guess('password', body.email, ip, () => logIn(db, body)),
  );

  api.post(
    '/auth/join',
    {
      config: PUBLIC,
      schema: { summary: 'Join, or reset a password, with a code', body: joinSchema, response: SESSION },
    },
    ({ body, ip }) => throttle.guess('code', body.email, ip, () => join(db, body)),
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
      await throttle.guess('password', caller.member.email, ip, () => changePassword(db, caller, body));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/delete-account',
    { schema: { summary: 'Delete your account', body: deleteAccountSchema, response: NO_CONTENT } },
    async ({ body, caller, ip }, reply) => {
      await throttle.guess('password', caller.member.email, ip, () =>
        deleteAccount(db, caller, body.password),
      );
      return reply.code(204).send();
    },
  );
};
