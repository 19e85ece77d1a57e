import { randomInt } from 'node:crypto';
import { deleteFindRecord, insertSession, insertUser } from './database';
import { ApiError, definePublicRoute, defineRoute, type Route } from './route';

const SIX_DIGIT_RANGE = [100_000, 1_000_000] as const;

export const accountRoutes: Route[] = [
  definePublicRoute('get', '/health', () => ({ status: 'ok' as const })),
  definePublicRoute('get', '/auth/providers', () => ({
    providers: ['apple' as const, 'google' as const],
  })),
  definePublicRoute('post', '/auth/email-codes', ({ database, body }) => {
    database.emailCodes.push({ email: body.email, code: String(randomInt(...SIX_DIGIT_RANGE)) });
  }),
  definePublicRoute('post', '/auth/email-sessions', ({ database, body: { email, code } }) => {
    if (database.emailCodes.filter(sent => sent.email === email).at(-1)?.code !== code) {
      throw new ApiError(400, 'code_incorrect');
    }
    const user =
      database.users.find(other => other.email === email) ??
      insertUser(database, { email, displayName: email.replace(/@.*/, '') });
    return insertSession(database, user);
  }),
  definePublicRoute('post', '/auth/social-sessions', ({ database, body: { displayName } }) =>
    insertSession(
      database,
      insertUser(database, displayName ? { displayName, isProfileComplete: true } : {}),
    ),
  ),
  defineRoute('delete', '/auth/session', ({ database, request }) => {
    database.sessions = database.sessions.filter(
      ({ token }) => request.get('Authorization') !== `Bearer ${token}`,
    );
  }),
  defineRoute('get', '/me', ({ user }) => user),
  defineRoute('patch', '/me', ({ user, body }) => {
    user.isProfileComplete ||= body.displayName !== undefined;
    return Object.assign(user, body);
  }),
  defineRoute('delete', '/me', ({ database, user }) => {
    const isOwner = database.fleets.some(fleet => fleet.ownerId === user.id);
    if (isOwner && database.users.some(other => other !== user && other.fleetId === user.fleetId)) {
      throw new ApiError(409, 'owner_must_transfer');
    }
    database.finds
      .filter(find => find.authorId === user.id)
      .forEach(find => deleteFindRecord(database, find));
    database.fleets = database.fleets.filter(fleet => fleet.ownerId !== user.id);
    database.users = database.users.filter(other => other !== user);
  }),
  defineRoute('post', '/reports', ({ database, body }) => {
    database.reports.push(body);
  }),
];
