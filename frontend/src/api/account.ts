import {
  identitySchema,
  sessionSchema,
  type ChangePasswordRequest,
  type Identity,
  type JoinRequest,
  type LoginRequest,
  type Session,
  type SignUpRequest,
} from '@truckload/core/sync';

import { command, request } from './client';

export const accountApi = {
  signUp: (data: SignUpRequest): Promise<Session> =>
    request({ method: 'POST', url: '/auth/signup', data }, sessionSchema),

  logIn: (data: LoginRequest): Promise<Session> =>
    request({ method: 'POST', url: '/auth/login', data }, sessionSchema),

  join: (data: JoinRequest): Promise<Session> =>
    request({ method: 'POST', url: '/auth/join', data }, sessionSchema),

  identify: (token: string): Promise<Identity> =>
    request({ method: 'GET', url: '/auth/session', token }, identitySchema),

  logOut: (token: string): Promise<void> => command({ method: 'POST', url: '/auth/logout', token }),

  changePassword: (token: string, data: ChangePasswordRequest): Promise<void> =>
    command({ method: 'POST', url: '/auth/password', token, data }),

  deleteAccount: (token: string, password: string): Promise<void> =>
    command({ method: 'POST', url: '/auth/delete-account', token, data: { password } }),
};
