import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../test-utils/accounts.js';
import { useTestServer } from '../../test-utils/test-server.js';
import { Report } from './report.entity.js';

const report = { topic: 'content', subjectId: randomUUID(), message: '<b>Spam</b> & {{more}}' };

function listReports(server, user) {
  return server.dependencies.dataSource.manager.findBy(Report, { userId: user.id });
}

describe('with SUPPORT_EMAIL', () => {
  const server = useTestServer(() => ({ SUPPORT_EMAIL: 'support@example.com' }));

  function sendReport(user, changes = {}) {
    return server
      .request(user)
      .post('/reports')
      .send({ ...report, ...changes });
  }

  it('mails the message verbatim as plain text', async () => {
    await sendReport(await createUser(server)).expect(204);

    expect(server.inbox.messages[0]).toMatchObject({
      to: 'support@example.com',
      subject: 'Quayside: Reported content',
      text: expect.stringContaining(`About: ${report.subjectId}\n\n${report.message}`),
      html: '',
    });
  });

  it.each([report.subjectId, undefined])(
    'stores and mails a repeated report about %s once',
    async subjectId => {
      const user = await createUser(server);
      await sendReport(user, { subjectId });

      await sendReport(user, { subjectId }).expect(204);

      expect(await listReports(server, user)).toHaveLength(1);
      expect(server.inbox.messages.filter(({ text }) => text.includes(user.id))).toHaveLength(1);
    },
  );

  it('refuses the eleventh report in an hour', async () => {
    const user = await createUser(server);
    await Promise.all(
      Array.from({ length: 10 }, (_, index) => sendReport(user, { message: `Report ${index}` })),
    );

    const response = await sendReport(user);

    expect(response.body.code).toBe('rate_limited');
  });

  it.each([
    ['topic', 'praise'],
    ['subjectId', '7'],
    ['message', ' '],
    ['message', 'x'.repeat(2001)],
  ])('rejects an invalid %s', async (fieldName, value) => {
    const response = await sendReport(await createUser(server), { [fieldName]: value });

    expect(response.body.fieldErrors).toHaveProperty(fieldName);
  });
});

describe('without SUPPORT_EMAIL', () => {
  const server = useTestServer();

  it('stores the report and sends no mail', async () => {
    const user = await createUser(server);

    await server.request(user).post('/reports').send(report).expect(204);

    expect(await listReports(server, user)).toMatchObject([report]);
    expect(server.inbox.messages).toEqual([]);
  });
});
