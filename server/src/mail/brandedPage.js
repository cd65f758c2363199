// The frame of every mail and link page. Mail programs ignore style sheets and
// block pictures, so it is tables, inline styles and text.
import escapeHtml from 'escape-html';

const NAVY = '#002682';
const LIME = '#86DF20';
const PALE = '#E5ECFF';
const INK = '#00103D';
const MUTED = '#525C85';
const FONT = `-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`;

const TABLE =
  'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

/** Each block is `{ html, text }`, so a mail's two forms cannot drift apart. */
export const paragraph = text => ({
  text,
  html: `<p style="margin:0 0 20px;font-size:16px;line-height:24px">${escapeHtml(text)}</p>`,
});

export const smallPrint = text => ({
  text,
  html: `<p style="margin:0 0 20px;font-size:14px;line-height:20px;color:${MUTED}">${escapeHtml(text)}</p>`,
});

export const codeBox = code => ({
  text: code,
  html: `<p style="margin:0 0 20px;padding:16px 8px;border-radius:16px;background:${PALE};color:${NAVY};font-size:30px;font-weight:700;letter-spacing:5px;text-align:center">${escapeHtml(code)}</p>`,
});

export const button = (label, url) => ({
  text: `${label}:\n${url}`,
  html: `<table ${TABLE} style="margin:0 0 20px"><tr><td align="center" style="border-radius:16px;background:${NAVY}"><a href="${escapeHtml(url)}" style="display:block;padding:16px;color:#FFFFFF;font-size:16px;font-weight:700;text-decoration:none">${escapeHtml(label)}</a></td></tr></table>`,
});

export const brandedPage = (heading, blocks) => ({
  text: `${[heading, ...blocks.map(block => block.text), 'ZoneAhead'].join('\n\n')}\n`,
  html: `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;background:${PALE}">
<table ${TABLE}><tr><td align="center" style="padding:24px 12px">
<table ${TABLE} style="max-width:480px;font-family:${FONT};color:${INK}">
<tr><td style="padding:24px;border-radius:20px 20px 0 0;background:${NAVY};color:#FFFFFF;font-size:22px;font-weight:700">Zone<span style="color:${LIME}">Ahead</span></td></tr>
<tr><td style="padding:28px 24px 8px;border-radius:0 0 20px 20px;background:#FFFFFF">
<h1 style="margin:0 0 12px;font-size:24px;line-height:30px">${escapeHtml(heading)}</h1>
${blocks.map(block => block.html).join('\n')}
</td></tr>
</table>
</td></tr></table>
</body>
</html>
`,
});
