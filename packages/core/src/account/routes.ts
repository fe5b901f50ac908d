import { z } from 'zod';
import { route } from '../api';
import { codeRequestSchema, passwordChangeSchema, recoverySchema } from './passwords';
import { lanAccessSchema, lineSchema, sessionSchema, signInSchema } from './schemas';

const refreshTokenBody = z.object({ refreshToken: z.string().max(256) });

export const accountRoutes = {
  login: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: signInSchema,
    response: sessionSchema,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token, which stays valid until its successor is used',
    access: 'public',
    body: refreshTokenBody,
    response: sessionSchema,
  }),
  logout: route({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session of a refresh token, and its push registration',
    access: 'public',
    body: refreshTokenBody,
  }),
  changePassword: route({
    method: 'PUT',
    path: '/auth/password',
    summary: "Change the account's password, and sign its other phones out",
    body: passwordChangeSchema,
    limits: { perMinute: 20 },
  }),
  recoveryOffer: route({
    method: 'GET',
    path: '/auth/recovery',
    summary: 'Whether a password can be set with a code that is sent by SMS',
    access: 'public',
    response: z.object({ bySms: z.boolean() }),
  }),
  sendCode: route({
    method: 'POST',
    path: '/auth/recovery/codes',
    summary: "Send a code to the account's contact number. The answer is the same with no account",
    access: 'public',
    body: codeRequestSchema,
    limits: { perMinute: 20 },
  }),
  recover: route({
    method: 'POST',
    path: '/auth/recovery',
    summary: "Set a password with a code, and sign the account's phones out",
    access: 'public',
    body: recoverySchema,
    limits: { perMinute: 60 },
  }),
  lines: route({
    method: 'GET',
    path: '/lines',
    summary: "List the account's lines",
    response: z.array(lineSchema),
  }),
  lanAccess: route({
    method: 'GET',
    path: '/lines/:id/lan',
    summary: "The modem's LAN address, identity and credential",
    response: lanAccessSchema,
  }),
};
