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
