import { fileURLToPath } from 'node:url';
import escapeHtml from 'escape-html';

const MARK_ATTACHMENT = {
    cid: 'mark@palisade',
    path: fileURLToPath(new URL('mark.png', import.meta.url)),
};
const BUTTON_LABEL = 'Open Palisade';
const OVERLINE_BY_KIND = {
    alert: { label: 'Alert', color: '#FFB547' },
    invitation: { label: 'Invitation', color: '#C9A8F0' },
};

// Mail clients ignore style sheets and web fonts, so the layout is tables with inline styles.
const TABLE = 'role="presentation" cellpadding="0" cellspacing="0"';
const FONT = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const DETAIL_CELL = 'padding:11px 0;border-top:1px solid #26263B;font-size:14px;line-height:20px';

function renderParagraph(text) {
    return `<p style="margin:0 0 16px;font-size:16px;line-height:24px;color:#C4C4D4">${escapeHtml(text)}</p>`;
}

function renderDetail([label, value]) {
    return `<tr>
        <td width="96" valign="top" style="${DETAIL_CELL};color:#9199BA">${escapeHtml(label)}</td>
        <td style="${DETAIL_CELL};color:#EDEDF5;font-weight:600">${escapeHtml(value)}</td>
    </tr>`;
}

function renderHtml(mail, url) {
    const overline = OVERLINE_BY_KIND[mail.kind];
    return `<!doctype html>
<html lang="en-GB">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>${escapeHtml(mail.subject)}</title>
</head>
<body style="margin:0;background:#09091A">
<table ${TABLE} width="100%" bgcolor="#09091A"><tr><td align="center" style="padding:32px 16px">
<table ${TABLE} width="100%" style="max-width:520px;${FONT};word-break:break-word">
    <tr><td style="padding:0 4px 20px;font-size:19px;font-weight:700;color:#EDEDF5">
        <img src="cid:${MARK_ATTACHMENT.cid}" alt="" width="36" height="36" style="margin-right:8px;border-radius:10px;vertical-align:middle">
        <span style="vertical-align:middle">Palisade</span>
    </td></tr>
    <tr><td bgcolor="#13132A" style="padding:28px 24px;border:1px solid #26263B;border-radius:20px">
        <p style="margin:0 0 8px;font-size:12px;font-weight:700;letter-spacing:1.4px;text-transform:uppercase;color:${overline.color}">${overline.label}</p>
        <h1 style="margin:0 0 16px;font-size:24px;line-height:31px;color:#EDEDF5">${escapeHtml(mail.heading)}</h1>
        ${mail.paragraphs.map(renderParagraph).join('')}
        <table ${TABLE} width="100%" style="margin:4px 0 16px">${mail.details.map(renderDetail).join('')}</table>
        <a href="${escapeHtml(url)}" style="display:block;padding:15px 24px;border-radius:999px;background:#7B3DC5;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none">${BUTTON_LABEL}</a>
    </td></tr>
    <tr><td style="padding:20px 4px 0;font-size:13px;line-height:19px;color:#9199BA">${escapeHtml(mail.footer)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

function renderText(mail, url) {
    const details = mail.details.map(([label, value]) => `${label}: ${value}`).join('\n');
    const link = `${BUTTON_LABEL}: ${url}`;
    return [mail.heading, ...mail.paragraphs, details, link, mail.footer].join('\n\n');
}

/**
 * Returns a nodemailer message.
 * @param {import('./mailQueue.js').Mail} mail
 */
export function renderMail(mail, { mailFrom, publicUrl }) {
    const url = `${publicUrl}/open?siteId=${mail.siteId}`;
    return {
        from: mailFrom,
        // A string would be parsed as a list of addresses.
        to: { name: '', address: mail.to },
        subject: mail.subject,
        text: renderText(mail, url),
        html: renderHtml(mail, url),
        attachments: [MARK_ATTACHMENT],
        headers: { 'Auto-Submitted': 'auto-generated' },
    };
}
