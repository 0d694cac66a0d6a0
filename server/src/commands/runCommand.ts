/** Runs an entry point, so that a failure ends in its message and not in a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error((error instanceof Error && error.message) || error);
    process.exit(1);
  }
}
