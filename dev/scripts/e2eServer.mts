import {END_TO_END} from '../settings.mts';
import {buildApiCommand, buildWorkerCommand} from './commands.mts';
import {runCommands, runPython} from './processes.mts';

runPython(END_TO_END, ['-m', 'dev_server.prepare', '--reset']);
runCommands([
  buildApiCommand(END_TO_END, '--log-level warning'),
  buildWorkerCommand(END_TO_END),
]);
