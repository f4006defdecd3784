/** Prints a check's outcome, and fails the command if it found problems. */
export function report(check: string, problems: string[]): void {
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${check}`);
  for (const problem of problems) {
    console.log(`       ${problem}`);
    process.exitCode = 1;
  }
}
