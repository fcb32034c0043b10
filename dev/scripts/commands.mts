// The processes of a local environment.
import {
  getServerVariables,
  METRO_PORT,
  type LocalEnvironment,
} from '../settings.mts';

export interface Command {
  name: string;
  command: string;
  cwd: string;
  env: Record<string, string>;
}

/** A file in dev/preview. */
export type PreviewEntry = 'serverEntry' | 'fakeApiEntry' | 'sceneEntry';

export const PYTHON_PATH = '.venv/bin/python';

// Several processes share one terminal, so they omit the line for each request and task.
const LOG_LEVEL = process.env.LOG_LEVEL ?? 'WARNING';

export const METRO_COMMAND: Command = {
  name: 'metro',
  command: `react-native start --no-interactive --port ${METRO_PORT}`,
  cwd: '.',
  env: {},
};

export function buildApiCommand(
  environment: LocalEnvironment,
  uvicornOptions = '',
): Command {
  return {
    name: 'api',
    command: `${PYTHON_PATH} -m uvicorn dev_server.asgi:app --port ${environment.apiPort} --no-access-log ${uvicornOptions}`,
    cwd: 'server',
    env: {...getServerVariables(environment), LOG_LEVEL},
  };
}

export function buildWorkerCommand(environment: LocalEnvironment): Command {
  return {
    name: 'worker',
    // This scheduler keeps its state in memory, so environments share no schedule file.
    command: `${PYTHON_PATH} -m celery --app dev_server.worker --quiet worker --concurrency 1 --without-mingle --beat --scheduler celery.beat:Scheduler`,
    cwd: 'server',
    env: {...getServerVariables(environment), LOG_LEVEL},
  };
}

export function buildPreviewCommand(
  environment: LocalEnvironment,
  entry: PreviewEntry,
  mode: 'development' | 'production',
): Command {
  return {
    name: 'preview',
    command: `node_modules/.bin/metro serve --config dev/preview/metro.config.js --port ${environment.previewPort}`,
    cwd: '.',
    env: {
      ...getServerVariables(environment),
      PREVIEW_ENTRY: entry,
      PREVIEW_MODE: mode,
    },
  };
}
