import { consumeRateLimit, getClientNetwork, type RateLimit } from '../common/rate-limit.js';
import { definePublicRoute, defineRoute, type Route } from '../common/route.js';
import {
  createEmailCodeSchema,
  createEmailSessionSchema,
  createSocialSessionSchema,
  providerListSchema,
  signInResultSchema,
} from './auth.schemas.js';
import { deleteSession } from './authentication.js';
import { sendSignInCode, signInWithCode } from './email-sign-in.service.js';
import { listConfiguredProviders } from './identity-providers.js';
import { signInWithProvider } from './social-sign-in.service.js';

const CODES_PER_EMAIL: RateLimit = { name: 'code-email', requestCount: 5, windowSeconds: 900 };
/** With 5 attempts a code, this caps the guesses at one address at 100 a day. */
const DAILY_CODES_PER_EMAIL: RateLimit = {
  name: 'code-email-daily',
  requestCount: 20,
  windowSeconds: 86_400,
};
const CODES_PER_IP: RateLimit = { name: 'code-ip', requestCount: 300, windowSeconds: 3600 };
const SIGN_INS_PER_IP: RateLimit = { name: 'sign-in-ip', requestCount: 600, windowSeconds: 3600 };

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/auth/providers',
    operationId: 'listIdentityProviders',
    summary: 'List the configured social sign-in providers',
    response: providerListSchema,
    handle: async ({ dependencies }) => ({
      providers: listConfiguredProviders(dependencies.identityProviders),
    }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/email-codes',
    operationId: 'createEmailCode',
    summary: 'Email a sign-in code, which replaces any earlier one',
    body: createEmailCodeSchema,
    handle: async ({ dependencies, body, request }) => {
      const { dataSource } = dependencies;
      // Narrowest first, so that one user's refused retries do not use up the crew's allowance.
      await consumeRateLimit(dataSource, CODES_PER_EMAIL, body.email);
      await consumeRateLimit(dataSource, CODES_PER_IP, getClientNetwork(request));
      await consumeRateLimit(dataSource, DAILY_CODES_PER_EMAIL, body.email);
      await sendSignInCode(dependencies, body.email);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/email-sessions',
    operationId: 'createEmailSession',
    summary: 'Sign in with an emailed code',
    body: createEmailSessionSchema,
    response: signInResultSchema,
    handle: async ({ dependencies: { dataSource }, body, request }) => {
      await consumeRateLimit(dataSource, SIGN_INS_PER_IP, getClientNetwork(request));
      return signInWithCode(dataSource, body.email, body.code);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/social-sessions',
    operationId: 'createSocialSession',
    summary: 'Sign in with an Apple or Google identity token',
    body: createSocialSessionSchema,
    response: signInResultSchema,
    handle: async ({ dependencies, body, request }) => {
      await consumeRateLimit(dependencies.dataSource, SIGN_INS_PER_IP, getClientNetwork(request));
      return signInWithProvider(dependencies, body);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Sign out by revoking the Bearer token',
    handle: ({ dependencies, session }) => deleteSession(dependencies.dataSource.manager, session),
  }),
];
