import { expect, it } from 'vitest';
import { useTestServer } from '../../test-utils/test-server.js';

const server = useTestServer();

it('reports ok while the database answers', async () => {
  const response = await server.request().get('/health');

  expect(response.body).toEqual({ status: 'ok' });
});
