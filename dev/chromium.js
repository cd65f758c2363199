import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for this machine's own Chromium. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found: put it on PATH or set CHROMIUM_PATH.',
    );
  }
  // The map needs WebGL, which a machine with no GPU draws in software.
  return {
    executablePath,
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  };
}
