// The entry for screenshots. Its fake API runs in the Playwright process, where scenes script it.
import {AxiosError, type AxiosAdapter} from 'axios';
import {createFakeServerAdapters} from './fakeServerAdapters';
import {startPhone} from './phone/startPhone';

const forwardRequest: AxiosAdapter = async config => {
  const {method, url, params, data, headers, responseType} = config;
  const {reply, error} = await window.sendFakeRequest({
    method,
    url,
    params,
    data,
    headers: {...headers},
    responseType,
  });
  const response = reply && {...reply, config, statusText: '', headers: {}};
  if (error || !response) {
    throw new AxiosError(error?.message, error?.code, config, null, response);
  }
  return response;
};

startPhone(createFakeServerAdapters(forwardRequest));
