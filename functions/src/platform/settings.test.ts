import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { CARRIER_SECRET_NAMES, createCarrier } from '@/carriers/create-carrier';

import { readServerSettings } from './settings';

const EXAMPLE = parseEnv(readFileSync(join(__dirname, '../../.env.example'), 'utf8'));

test('.env.example and the secrets are a complete configuration', () => {
  const secrets = Object.fromEntries(CARRIER_SECRET_NAMES.map((name) => [name, 'x'.repeat(32)]));
  expect(readServerSettings(EXAMPLE).allowedCountries).toEqual(['IR']);
  expect(createCarrier({ ...EXAMPLE, ...secrets }).lineCount).toBe(4);
});

test.each([
  ['CARRIER_FUNCTION_URL', undefined],
  ['ALLOWED_ORIGINS', 'hoopoe.example.com'],
  ['ALLOWED_ORIGINS', 'localhost:8081'],
  ['ALLOWED_COUNTRIES', 'Iran'],
  ['DAILY_PAGE_ALLOWANCE', 'many'],
])('names %s when it is %j', (name, value) => {
  expect(() => readServerSettings({ ...EXAMPLE, [name]: value })).toThrow(name);
});

test('reduces each website URL to its origin', () => {
  const ALLOWED_ORIGINS = 'https://Hoopoe.example.com/, https://hoopoe.web.app/inbox';
  expect(readServerSettings({ ...EXAMPLE, ALLOWED_ORIGINS }).allowedOrigins).toEqual([
    'https://hoopoe.example.com',
    'https://hoopoe.web.app',
  ]);
});
