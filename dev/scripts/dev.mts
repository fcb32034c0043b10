import {API_HOST, DEVELOPMENT, getLocalUrl, METRO_PORT} from '../settings.mts';
import {
  buildApiCommand,
  buildPreviewCommand,
  buildWorkerCommand,
  METRO_COMMAND,
} from './commands.mts';
import {runCommands, runPython} from './processes.mts';

runPython(DEVELOPMENT, ['-m', 'dev_server.prepare']);
runPython(DEVELOPMENT, ['-m', 'dev_server.load_seed']);

console.log(`
  Preview and test logins  ${getLocalUrl(DEVELOPMENT.previewPort)}
  API                      ${getLocalUrl(DEVELOPMENT.apiPort)}
  Metro for phones         ${getLocalUrl(METRO_PORT)}
`);

runCommands([
  buildApiCommand(DEVELOPMENT, `--host ${API_HOST} --reload --reload-dir foja`),
  buildWorkerCommand(DEVELOPMENT),
  buildPreviewCommand(DEVELOPMENT, 'serverEntry', 'development'),
  METRO_COMMAND,
]);
