/** An https link that opens `path` in the app, or else our page about it. */
export const appLink = ({ publicUrl }, path, query) =>
  `${publicUrl.replace(/\/$/, '')}/open/${path}?${new URLSearchParams(query)}`;
