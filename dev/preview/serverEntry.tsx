import axios from 'axios';
import {createSocketPushChannel} from '../../src/api/pushChannel';
import {DirectoryConsole} from '../console/DirectoryConsole';
import {startPreview} from './startPreview';

startPreview(
  {
    apiBaseUrl: window.serverSettings.apiBaseUrl,
    httpTransport: axios.getAdapter('xhr'),
    createPushChannel: createSocketPushChannel,
  },
  <DirectoryConsole />,
);
