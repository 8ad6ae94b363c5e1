import escapeHtml from 'escape-html';

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

interface CodeMail {
  subject: string;
  greeting: string;
  introduction: string;
  code: string;
  closing: string;
}

function renderCodeMail({ subject, greeting, introduction, code, closing }: CodeMail): MailContent {
  const html = `<!doctype html>
<html lang="en">
  <head><meta name="viewport" content="width=device-width, initial-scale=1"></head>
  <body style="margin:0;padding:32px 16px;background:#F4F3F6">
    <div style="max-width:440px;margin:0 auto;padding:32px 24px;border-radius:26px;background:#FFFFFF;color:#211A20;font:17px/24px -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
      <p style="margin:0 0 24px;color:#8E1F52;font-size:26px;font-weight:700">Sorrel</p>
      <p style="margin:0 0 8px;font-weight:600;word-break:break-word">${escapeHtml(greeting)}</p>
      <p style="margin:0">${escapeHtml(introduction)}</p>
      <p style="margin:24px 0;padding:20px 8px;border-radius:16px;background:#F9E7EF;color:#8E1F52;font-size:28px;font-weight:700;letter-spacing:5px;text-align:center">${escapeHtml(code)}</p>
      <p style="margin:0;color:#5C535E;font-size:15px;line-height:20px">${escapeHtml(closing)}</p>
    </div>
  </body>
</html>`;
  return { subject, html, text: [greeting, introduction, code, closing].join('\n\n') };
}

// Mail omits the clinic's name, which may itself reveal a condition to another reader.
export function renderInvitationMail(name: string, code: string): MailContent {
  return renderCodeMail({
    subject: 'Your invitation to Sorrel',
    greeting: `Hello ${name},`,
    introduction:
      'Your clinic has invited you to Sorrel. Install the Sorrel app on your phone or tablet, tap “I have an invitation”, and enter this email address and the code below.',
    code,
    closing:
      'The code works once and expires in 7 days. If it has expired, ask your clinic for a new invitation.',
  });
}

export function renderSignInMail(name: string, code: string): MailContent {
  return renderCodeMail({
    subject: 'Your Sorrel sign-in code',
    greeting: `Hello ${name},`,
    introduction: 'Enter this code to sign in to Sorrel.',
    code,
    closing:
      'The code works once and expires in 10 minutes. If you didn’t ask for it, you can ignore this email.',
  });
}
