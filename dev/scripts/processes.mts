import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import concurrently from 'concurrently';
import {getServerVariables, type LocalEnvironment} from '../settings.mts';
import {PYTHON_PATH, type Command} from './commands.mts';

/** Runs the server's Python with the environment's settings, and exits if it fails. */
export function runPython(
  environment: LocalEnvironment,
  pythonArguments: string[],
): void {
  if (!existsSync('server/.venv')) {
    console.error('server/.venv is missing. Run `poetry -C server install`.');
    process.exit(1);
  }
  const {status} = spawnSync(PYTHON_PATH, pythonArguments, {
    cwd: 'server',
    stdio: 'inherit',
    env: {...process.env, ...getServerVariables(environment)},
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Runs `commands` until one of them exits or the user presses Ctrl-C. */
export function runCommands(commands: Command[]): void {
  const {result} = concurrently(commands, {
    prefix: 'name',
    padPrefix: true,
    prefixColors: 'auto',
    killOthersOn: ['failure', 'success'],
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}
