import Handlebars from 'handlebars';
import type { Report } from '../reports/report.entity.js';
import type { User } from '../users/user.entity.js';

interface ReportFields {
  report: Report;
  reporter: User;
}

const TITLE_BY_TOPIC: Record<Report['topic'], string> = {
  content: 'Reported content',
  ai_output: 'Reported AI output',
  problem: 'Reported problem',
};

// Plain text only, so that nothing the reporter wrote is rendered as markup.
const renderText = Handlebars.compile<ReportFields>(
  `Report: {{report.id}}
From: {{reporter.displayName}} (user {{reporter.id}})
{{#if report.subjectId}}
About: {{report.subjectId}}
{{/if}}

{{report.message}}
`,
  { noEscape: true },
);

export function renderReportMail({
  report,
  reporter,
}: ReportFields): Record<'subject' | 'text', string> {
  return {
    subject: `Quayside: ${TITLE_BY_TOPIC[report.topic]}`,
    text: renderText({ report, reporter }),
  };
}
