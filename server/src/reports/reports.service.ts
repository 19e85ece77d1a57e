import { type EntityManager, IsNull, Raw } from 'typeorm';
import type { Dependencies } from '../dependencies.js';
import { sendMail } from '../mail/mailer.js';
import { renderReportMail } from '../mail/report.template.js';
import { lockUser } from '../users/users.service.js';
import { Report } from './report.entity.js';
import type { CreateReportRequest } from './reports.schemas.js';

/** An identical report within a day is a repeated request. */
async function findOrCreateReport(
  manager: EntityManager,
  userId: string,
  request: CreateReportRequest,
): Promise<Report> {
  const storedReport = await manager.findOneBy(Report, {
    ...request,
    userId,
    subjectId: request.subjectId ?? IsNull(),
    createdAt: Raw(column => `${column} > now() - interval '1 day'`),
  });
  return storedReport ?? manager.save(manager.create(Report, { ...request, userId }));
}

/** The report is stored even if the mail fails, and a repeated request then sends the mail. */
export async function submitReport(
  { dataSource, mailer, config }: Dependencies,
  userId: string,
  request: CreateReportRequest,
): Promise<void> {
  const { reporter, report } = await dataSource.transaction(async manager => ({
    reporter: await lockUser(manager, userId),
    report: await findOrCreateReport(manager, userId, request),
  }));
  if (!config.SUPPORT_EMAIL || report.mailedAt) {
    return;
  }
  await sendMail(mailer, {
    to: config.SUPPORT_EMAIL,
    replyTo: reporter.email ?? undefined,
    ...renderReportMail({ report, reporter }),
  });
  await dataSource.manager.update(Report, report.id, { mailedAt: new Date() });
}
