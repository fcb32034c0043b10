// Addresses and secrets of the local environments. Variables in the shell override the defaults.

function readPort(variableName: string, defaultPort: number): number {
  return Number(process.env[variableName] ?? defaultPort);
}

function replacePath(url: string, getPath: (path: string) => string): string {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = getPath(parsedUrl.pathname.slice(1));
  return parsedUrl.href;
}

export type LocalEnvironment = {
  apiPort: number;
  previewPort: number;
  databaseUrl: string;
  redisUrl: string;
};

export const API_HOST = process.env.API_HOST ?? '127.0.0.1';
export const METRO_PORT = readPort('RCT_METRO_PORT', 8081);

export const DEVELOPMENT: LocalEnvironment = {
  apiPort: readPort('API_PORT', 8000),
  previewPort: readPort('PREVIEW_PORT', 3000),
  databaseUrl: process.env.DATABASE_URL ?? 'postgresql://localhost/foja_dev',
  redisUrl: process.env.REDIS_URL ?? 'redis://localhost:6379/0',
};

/** Has its own PostgreSQL and Redis databases, so that tests can run beside `npm run dev`. */
export const END_TO_END: LocalEnvironment = {
  apiPort: readPort('E2E_API_PORT', 8100),
  previewPort: readPort('E2E_PREVIEW_PORT', 3100),
  databaseUrl: replacePath(DEVELOPMENT.databaseUrl, name => `${name}_e2e`),
  redisUrl: replacePath(DEVELOPMENT.redisUrl, index => `${Number(index) + 1}`),
};

export const API_KEYS = {
  directoryApiKey: 'development-directory-key-not-a-secret',
  moderationApiKey: 'development-moderation-key-not-a-secret',
};

export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

/** Returns the environment variables that the server reads. */
export function getServerVariables(
  environment: LocalEnvironment,
): Record<string, string> {
  return {
    DATABASE_URL: environment.databaseUrl,
    REDIS_URL: environment.redisUrl,
    JWT_SECRET: 'development-jwt-signing-key-not-a-secret',
    DIRECTORY_API_KEY: API_KEYS.directoryApiKey,
    MODERATION_API_KEY: API_KEYS.moderationApiKey,
    PUBLIC_BASE_URL: getLocalUrl(environment.apiPort),
    DIRECTORY_BASE_URL: getLocalUrl(environment.previewPort),
    SMTP_HOST: 'localhost',
    MAIL_FROM: 'avisos@example.com',
    OUTBOX_INTERVAL_SECONDS: '1',
    // Every local client has the same IP address.
    RATE_LIMIT_PER_IP: '10000/minute',
    PYTHONPATH: '../dev',
  };
}
