// Runs the server's Python with the development settings: `node dev/scripts/python.mts -m pytest`.
import {DEVELOPMENT} from '../settings.mts';
import {runPython} from './processes.mts';

runPython(DEVELOPMENT, process.argv.slice(2));
