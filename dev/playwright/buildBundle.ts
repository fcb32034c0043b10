import {PREVIEW_URL} from './config';

/** Global setup: builds the bundle outside any test's timeout, and reports a build error once. */
export default async function buildBundle(): Promise<void> {
  const response = await fetch(`${PREVIEW_URL}/preview.js`);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview failed to build: ${JSON.parse(body).message}`);
  }
}
