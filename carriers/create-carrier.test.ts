import { createCarrier } from './create-carrier';

const ENVIRONMENT = {
  FAX_CARRIER: 'asterisk',
  ASTERISK_URL: 'https://fax.example.com:8089',
  ASTERISK_PASSWORD: 'p'.repeat(32),
  ASTERISK_CALLBACK_SECRET: 's'.repeat(32),
  ASTERISK_LINE_COUNT: '8',
  ASTERISK_NUMBER_POOL: '+982191000098-+982191000100, +982188776655',
};

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => createCarrier({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test.each([
  ['FAX_CARRIER', 'fake'],
  ['ASTERISK_URL', 'http://fax.example.com:8088'],
  ['ASTERISK_PASSWORD', 'short'],
  ['ASTERISK_LINE_COUNT', '0'],
  ['ASTERISK_NUMBER_POOL', '02188776655'],
  ['ASTERISK_NUMBER_POOL', '+982191000099-+982191000000'],
  ['ASTERISK_NUMBER_POOL', '+982191000000-+9821910000099'],
  ['ASTERISK_NUMBER_POOL', '+982191000050, +982191000000-+982191000099'],
])('names %s when it is %j', (name, value) => {
  expect(() => createCarrier({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('takes the line count from the settings', () => {
  expect(createCarrier(ENVIRONMENT).lineCount).toBe(8);
});

test('assigns the numbers of the pool in the order listed', async () => {
  const carrier = createCarrier(ENVIRONMENT);
  expect(await Promise.all([0, 1, 2, 3, 4].map((index) => carrier.assignNumber(index)))).toEqual([
    '+982191000098',
    '+982191000099',
    '+982191000100',
    '+982188776655',
    null,
  ]);
});

test('assigns no number from an empty pool', async () => {
  const carrier = createCarrier({ ...ENVIRONMENT, ASTERISK_NUMBER_POOL: '' });
  expect(await carrier.assignNumber(0)).toBeNull();
});
