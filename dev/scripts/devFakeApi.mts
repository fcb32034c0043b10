import {DEVELOPMENT, getLocalUrl} from '../settings.mts';
import {buildPreviewCommand} from './commands.mts';
import {runCommands} from './processes.mts';

console.log(`
  Preview and test logins  ${getLocalUrl(DEVELOPMENT.previewPort)}
`);

runCommands([buildPreviewCommand(DEVELOPMENT, 'fakeApiEntry', 'development')]);
