import {AxiosError, type AxiosAdapter} from 'axios';
import {ApiError, ConnectionError, getErrorMessageKey} from './errors';
import type {ErrorCode} from './generated/client';
import {createHttpClient} from './httpClient';

function createTransport(status: number, data: unknown): AxiosAdapter {
  return async config => {
    const response = {config, status, statusText: '', headers: {}, data};
    if (status >= 400) {
      throw new AxiosError('Request failed', undefined, config, null, response);
    }
    return response;
  };
}

const timeoutTransport: AxiosAdapter = () =>
  Promise.reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED));

function createClient(transport: AxiosAdapter) {
  const onServerUnreachable = jest.fn();
  const httpClient = createHttpClient({
    baseUrl: 'https://api.example.com',
    transport,
    onServerUnreachable,
  });
  return {httpClient, onServerUnreachable};
}

describe('createHttpClient', () => {
  it('resolves to the response body', async () => {
    const {httpClient} = createClient(createTransport(200, '{"version":3}'));

    expect(await httpClient({url: '/me'})).toEqual({version: 3});
  });

  it('gives the transport a timeout of 15 seconds', async () => {
    const transport = jest.fn(createTransport(200, '{}'));

    await createClient(transport).httpClient({url: '/me'});

    expect(transport).toHaveBeenCalledWith(
      expect.objectContaining({timeout: 15_000}),
    );
  });

  it('rejects with the code and field errors of an error response', async () => {
    const fieldErrors = [{field: 'rules.1.start', code: 'overlap'}];
    const {httpClient} = createClient(
      createTransport(422, {
        code: 'validation_failed',
        message: 'overlap',
        fieldErrors,
      }),
    );

    await expect(httpClient({url: '/schedule'})).rejects.toMatchObject({
      status: 422,
      code: 'validation_failed',
      fieldErrors,
      conflicts: [],
    });
  });

  it.each([
    [401, 'server_error'],
    [404, 'server_error'],
    [413, 'payload_too_large'],
    [502, 'service_unavailable'],
  ])("maps a proxy's %i page to %s", async (status, code) => {
    const {httpClient} = createClient(createTransport(status, '<html></html>'));

    await expect(httpClient({url: '/me'})).rejects.toMatchObject({
      status,
      code,
    });
  });

  it('rejects with ConnectionError when no response arrives', async () => {
    const {httpClient} = createClient(timeoutTransport);

    await expect(httpClient({url: '/me'})).rejects.toThrow(ConnectionError);
  });

  it.each([
    {outcome: 'a timeout', transport: timeoutTransport, callCount: 1},
    {outcome: 'a 502', transport: createTransport(502, ''), callCount: 1},
    {outcome: 'a 500', transport: createTransport(500, ''), callCount: 0},
  ])(
    'calls onServerUnreachable $callCount times for $outcome',
    async ({transport, callCount}) => {
      const {httpClient, onServerUnreachable} = createClient(transport);

      await expect(httpClient({url: '/me'})).rejects.toThrow();

      expect(onServerUnreachable).toHaveBeenCalledTimes(callCount);
    },
  );

  it('does not call onServerUnreachable for a canceled request', async () => {
    const {httpClient, onServerUnreachable} = createClient(timeoutTransport);
    const controller = new AbortController();
    controller.abort();

    await expect(
      httpClient({url: '/me', signal: controller.signal}),
    ).rejects.toThrow();

    expect(onServerUnreachable).not.toHaveBeenCalled();
  });
});

describe('getErrorMessageKey', () => {
  it.each([
    [new ConnectionError('timeout'), 'connection_failed'],
    [
      new ApiError(409, {code: 'version_conflict', message: 'stale'}),
      'version_conflict',
    ],
    [
      new ApiError(422, {
        code: 'added_later' as ErrorCode,
        message: 'unknown code',
      }),
      'unexpected',
    ],
    [new TypeError('programming error'), 'unexpected'],
  ])('maps %s to %s', (error, expectedKey) => {
    expect(getErrorMessageKey(error)).toBe(expectedKey);
  });
});
