import Handlebars from 'handlebars';

interface SignInCodeFields {
  code: string;
  lifetimeMinutes: number;
}

// Tables and inline styles, because many mail clients drop style sheets. No remote images or
// fonts, because the message is often read over a satellite link.
const renderHtml = Handlebars.compile<SignInCodeFields>(
  `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Your Quayside sign-in code</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #0D171E !important; }
        .card { background: #17252F !important; border-color: #2B3F4C !important; }
        .heading { color: #F3EFE7 !important; }
        .secondary { color: #A2B3BD !important; }
        .brand { color: #82CFDB !important; }
        .code { background: #163742 !important; color: #82CFDB !important; }
      }
    </style>
  </head>
  <body class="page" style="margin:0;padding:32px 20px;background:#FAF7F1;font-family:'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
      <tr>
        <td class="brand" style="padding:0 4px 20px;color:#0F4C5C;font:bold 28px/34px Fraunces,Georgia,serif">Quayside</td>
      </tr>
      <tr>
        <td class="card" style="padding:28px 24px;background:#FFFFFF;border:1px solid #E4DDD0;border-radius:20px">
          <h1 class="heading" style="margin:0 0 8px;color:#14232E;font:bold 22px/28px Fraunces,Georgia,serif">Your sign-in code</h1>
          <p class="secondary" style="margin:0 0 20px;color:#55636D;font-size:16px;line-height:23px">Enter it in the app to come aboard.</p>
          <p class="code" style="margin:0 0 20px;padding:18px 0 18px 8px;background:#E0EDEF;border-radius:14px;color:#0F4C5C;font-size:34px;font-weight:bold;line-height:40px;letter-spacing:8px;text-align:center">{{code}}</p>
          <p class="secondary" style="margin:0;color:#55636D;font-size:16px;line-height:23px">It expires in {{lifetimeMinutes}}&nbsp;minutes.</p>
        </td>
      </tr>
      <tr>
        <td class="secondary" style="padding:20px 4px 0;color:#55636D;font-size:13px;line-height:18px">Didn't ask for a code? You can ignore this email. Nobody can sign in without it.</td>
      </tr>
    </table>
  </body>
</html>`,
  { strict: true },
);

const renderText = Handlebars.compile<SignInCodeFields>(
  `Your Quayside sign-in code is {{code}}

Enter it in the app to come aboard. It expires in {{lifetimeMinutes}} minutes.

Didn't ask for a code? You can ignore this email. Nobody can sign in without it.
`,
  { strict: true, noEscape: true },
);

export function renderSignInCodeMail(
  fields: SignInCodeFields,
): Record<'subject' | 'text' | 'html', string> {
  return {
    subject: `${fields.code} is your Quayside sign-in code`,
    text: renderText(fields),
    html: renderHtml(fields),
  };
}
