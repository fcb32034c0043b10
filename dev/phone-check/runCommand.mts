import {execFileSync} from 'node:child_process';

/** Returns the standard output. Throws on a non-zero exit code. */
export function runCommand(
  executable: string,
  commandArguments: string[],
  variables: Record<string, string> = {},
): string {
  return execFileSync(executable, commandArguments, {
    encoding: 'utf8',
    env: {...process.env, ...variables},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
