import {expect, test} from '@playwright/test';
import axios, {type AxiosError, type AxiosInstance} from 'axios';
import {createFakeApi} from '../dev/fake-api';
import {buildAccount} from '../dev/fake-api/account';
import {buildAppointment} from '../dev/fake-api/records/appointments';
import {buildNotification} from '../dev/fake-api/records/notifications';
import {buildProfile} from '../dev/fake-api/records/profile';
import {API_BASE_URL} from '../dev/playwright/config';
import type {ErrorResponse} from '../src/api/generated/client';
import type {Credentials} from '../src/services/authStore';
import {bookAppointment} from './support/appointments';
import {createLawyer} from './support/lawyers';

const MISSING_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';
const UUID_PATTERN = /[0-9a-f-]{36}/;

interface ResponseSummary {
  request: string;
  status: number;
  errorCode?: string;
  fieldNames: string[];
}

/** Acts as a lawyer who has one future appointment and its notification. */
async function runRequests(
  client: AxiosInstance,
  {email, password}: Credentials,
): Promise<ResponseSummary[]> {
  const summaries: ResponseSummary[] = [];

  async function sendRequest(request: string, body?: object) {
    const [method, url] = request.split(' ');
    const {status, data} = await client
      .request({method, url, data: body})
      .catch(
        (error: AxiosError<ErrorResponse>) =>
          error.response ?? Promise.reject(error),
      );
    summaries.push({
      request: request.replace(UUID_PATTERN, '{id}'),
      status,
      errorCode: data?.code,
      fieldNames: Object.keys(data ?? {}).sort(),
    });
    return data;
  }

  await sendRequest('GET /health');
  await sendRequest('GET /me');
  await sendRequest('POST /auth/login', {email: `unknown.${email}`, password});
  await sendRequest('POST /auth/login', {email, password: 'wrong-password'});
  const firstTokens = await sendRequest('POST /auth/login', {
    email: email.toUpperCase(),
    password,
  });
  const {accessToken, refreshToken} = await sendRequest('POST /auth/refresh', {
    refreshToken: firstTokens.refreshToken,
  });
  client.defaults.headers.Authorization = `Bearer ${accessToken}`;

  const profile = await sendRequest('GET /me');
  await sendRequest('PATCH /me', {version: profile.version, city: 'Puebla'});
  await sendRequest('PATCH /me', {version: profile.version, city: 'Toluca'});

  const [{id, version}] = (await sendRequest('GET /appointments')).items;
  const reason = 'I have a hearing.';
  await sendRequest(`GET /appointments/${id}`);
  await sendRequest(`GET /appointments/${MISSING_ID}`);
  await sendRequest(`POST /appointments/${id}/cancel`, {
    version: version + 1,
    reason,
  });
  await sendRequest(`POST /appointments/${id}/cancel`, {version, reason});

  const [notification] = (await sendRequest('GET /notifications')).items;
  await sendRequest(`POST /notifications/${notification.id}/acknowledge`);
  await sendRequest(`POST /notifications/${notification.id}/read`);
  await sendRequest('POST /notifications/read-all');
  await sendRequest(`DELETE /notifications/${notification.id}`);
  await sendRequest(`DELETE /notifications/${notification.id}`);
  await sendRequest('PUT /devices', {token: email, platform: 'ios'});

  for (const path of [
    '/appointments/summary',
    '/schedule',
    '/availability',
    '/blocks',
    '/holidays',
    '/calendar-feed',
    '/income',
    '/income/payments',
    '/income/owed',
    `/appointments/${id}/balance`,
    '/cases',
    '/clients',
  ]) {
    await sendRequest(`GET ${path}`);
  }

  await sendRequest('POST /auth/logout', {refreshToken});
  await sendRequest('GET /me');
  await sendRequest('POST /auth/refresh', {refreshToken});
  return summaries;
}

test('the fake API answers with the same statuses, error codes and fields as the server', async () => {
  const lawyer = await createLawyer();
  const {startsAt} = await bookAppointment(lawyer);
  const account = buildAccount({
    password: lawyer.password,
    profile: buildProfile({email: lawyer.email}),
    appointments: [buildAppointment({startsAt})],
    notifications: [buildNotification()],
  });
  const {transport} = createFakeApi({accounts: [account]});

  const serverResponses = await runRequests(
    axios.create({baseURL: API_BASE_URL, proxy: false}),
    lawyer,
  );
  const fakeResponses = await runRequests(
    axios.create({adapter: transport}),
    lawyer,
  );

  expect(fakeResponses).toEqual(serverResponses);
});
