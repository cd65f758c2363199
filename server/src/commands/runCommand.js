/** Runs a command's work. A failure is its message and exit code 1. */
export async function runCommand(work) {
  try {
    await work();
  } catch (error) {
    // A refused connection to a name with two addresses has only a code.
    console.error(error.message || error.code);
    process.exit(1);
  }
}

/** Resolves with the signal's name at Ctrl-C or a service manager's stop. */
export const untilStopped = () =>
  new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
