import escapeHtml from 'escape-html';

const LABELS = {
  registration: 'Registration',
  name: 'Name',
  email: 'Email',
  postcode: 'Postcode',
  motExpiry: 'MOT expiry',
};

const page = (domain, content) => `<!doctype html>
<html lang="en-GB">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Book an MOT</title>
<style>
  body { margin: 0; font: 16px/1.4 system-ui, sans-serif; color: #1d2621; background: #f6f4ee }
  header { padding: 20px; color: white; background: #17483a }
  h1, header p { margin: 0 }
  main, form { display: grid; gap: 14px }
  main { padding: 20px }
  label { display: grid; gap: 4px; font-size: 14px; font-weight: 600 }
  input, button { min-width: 0; padding: 12px; font-size: 16px; border: 1px solid #79827d; border-radius: 4px }
  button { margin-top: 6px; color: white; font-weight: 700; background: #17483a }
</style>
<header><h1>Book an MOT</h1><p>A stand-in for ${escapeHtml(domain)}</p></header>
<main>${content}</main>
</html>`;

const field = ([name, value]) =>
  `<label>${escapeHtml(Object.hasOwn(LABELS, name) ? LABELS[name] : name)}<input value="${escapeHtml(value)}"></label>`;

/** One filled-in field for each value in the address. */
export const bookingForm = (domain, query) =>
  page(
    domain,
    `<form method="post">${Object.entries(query).map(field).join('')}<button>Request a slot</button></form>`,
  );

export const bookingReceipt = domain =>
  page(
    domain,
    '<p>A real garage would confirm your slot here. Nothing was booked.</p>',
  );
