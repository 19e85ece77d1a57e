import { describe, expect, it } from 'vitest';
import { createOwner, createUser } from '../../test-utils/accounts.js';
import { useTestServer } from '../../test-utils/test-server.js';

const server = useTestServer();

describe('GET /me', () => {
  it('returns the profile with the fleet id', async () => {
    const owner = await createOwner(server, 'Ana');

    const response = await server.request(owner).get('/me');

    expect(response.body).toEqual({
      id: owner.id,
      email: owner.email,
      displayName: 'Ana',
      isProfileComplete: false,
      theme: 'system',
      createdAt: expect.any(String),
      fleetId: owner.fleetId,
    });
  });

  it('forbids caching the response', async () => {
    const response = await server.request(await createUser(server)).get('/me');

    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('PATCH /me', () => {
  async function updateNewUser(changes) {
    return server
      .request(await createUser(server, 'Ana'))
      .patch('/me')
      .send(changes);
  }

  it('normalises spaces in the display name and completes the profile', async () => {
    const response = await updateNewUser({ displayName: "  Siobhán \n O'Neill " });

    expect(response.body).toMatchObject({
      displayName: "Siobhán O'Neill",
      isProfileComplete: true,
    });
  });

  it('changes the theme alone', async () => {
    const response = await updateNewUser({ theme: 'dark' });

    expect(response.body).toMatchObject({
      theme: 'dark',
      displayName: 'Ana',
      isProfileComplete: false,
    });
  });

  it('ignores fields that the user cannot edit', async () => {
    const response = await updateNewUser({ email: 'other@example.com', isProfileComplete: true });

    expect(response.body.email).not.toBe('other@example.com');
    expect(response.body.isProfileComplete).toBe(false);
  });

  it.each([
    ['displayName', '   '],
    ['displayName', 'x'.repeat(41)],
    ['displayName', '\u200b'],
    ['displayName', null],
    ['theme', 'sepia'],
  ])('rejects %s %j', async (fieldName, value) => {
    const response = await updateNewUser({ [fieldName]: value });

    expect(response.body.fieldErrors).toHaveProperty(fieldName);
  });
});
