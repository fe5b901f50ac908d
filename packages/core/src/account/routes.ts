import { z } from 'zod';
import { route } from '../api';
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
