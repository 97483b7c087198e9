// Production refuses a query that has no index, and the emulator does not.
import { readFileSync, readdirSync } from 'node:fs';

import type { ArchiveFilters } from '@/domain/models/entry';
import indexConfig from '@/firestore.indexes.json';
import { UNUSED_PAGE_LIFETIME_MS } from '@/functions/src/documents/records';
import { createEndpointRequests, sendEndpointRequest } from '@/test/support/endpoint-requests';
import { createPopulatedAccount } from '@/test/support/populated-account';
import { type QueryShape, recordQueryShapes } from '@/test/support/query-recorder';
import { startTestServer } from '@/test/support/test-server';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];
/** What Firestore maintains for each field that has no override. */
const AUTOMATIC_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

function formatField({ fieldPath, order, arrayConfig }: IndexField) {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

/** An index lists the equality fields in any order, and then the sorted fields in order. */
function getRequiredFields({ clauses }: QueryShape) {
  const equalityFields: string[] = [];
  // An `orderBy` replaces the ascending order that a range filter on its field implies.
  const sortedFields = new Map<string, string>();
  for (const { fieldPath, operator } of clauses) {
    const order = operator === 'desc' ? 'DESCENDING' : 'ASCENDING';
    const field = `${fieldPath} ${operator.startsWith('array') ? 'CONTAINS' : order}`;
    if (EQUALITY_OPERATORS.includes(operator)) equalityFields.push(field);
    else if (fieldPath !== '__name__') sortedFields.set(fieldPath, field);
  }
  return { equalityFields, sortedFields: [...sortedFields.values()] };
}

function listCandidateIndexes({
  collectionGroup,
  queryScope,
  clauses,
}: QueryShape): IndexField[][] {
  const { fieldPath } = clauses[0];
  const override = indexConfig.fieldOverrides.find(
    (item) => item.collectionGroup === collectionGroup && item.fieldPath === fieldPath,
  );
  const singleFieldIndexes = (override?.indexes ?? AUTOMATIC_INDEXES).map((index) => ({
    collectionGroup,
    queryScope: index.queryScope,
    fields: [{ ...index, fieldPath }],
  }));
  return [...singleFieldIndexes, ...indexConfig.indexes]
    .filter((index) => index.collectionGroup === collectionGroup && index.queryScope === queryScope)
    .map((index) => index.fields);
}

function hasIndex(shape: QueryShape) {
  if (shape.clauses.length === 0) return true;
  const { equalityFields, sortedFields } = getRequiredFields(shape);
  return listCandidateIndexes(shape).some((index) => {
    const fields = index.map(formatField);
    const leadingFields = fields.splice(0, equalityFields.length);
    const hasEqualityFields = equalityFields.every((field) => leadingFields.includes(field));
    return hasEqualityFields && fields.join() === sortedFields.join();
  });
}

function listQueryCallSites() {
  return readdirSync('functions/src', { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .flatMap((name) =>
      readFileSync(`functions/src/${name}`, 'utf8')
        .split('\n')
        .flatMap((line, index) =>
          /\.(where|orderBy)\(/.test(line) ? [`functions/src/${name}:${index + 1}`] : [],
        ),
    );
}

function listFilterCombinations() {
  const allFilters: Required<ArchiveFilters> = {
    direction: 'sent',
    statuses: ['failed', 'queued'],
    fromTime: 1,
    toTime: 2,
    search: '021',
  };
  return Object.entries(allFilters).reduce<ArchiveFilters[]>(
    (subsets, [name, value]) => subsets.flatMap((subset) => [subset, { ...subset, [name]: value }]),
    [{}],
  );
}

/** Extend this when the coverage test below names a query that it does not reach. */
async function runEveryQuery() {
  const server = await startTestServer();
  try {
    const user = await createPopulatedAccount(server);
    for (const filters of listFilterCombinations()) await user.call('listFaxes', { filters });
    for (const request of createEndpointRequests(user.ids).slice(0, -1)) {
      await sendEndpointRequest(server.apiUrl, user.idToken, request);
    }
    await server.advanceTime(0);
    await server.postCallbacks();
    await server.advanceTime(UNUSED_PAGE_LIFETIME_MS);
    await server.runSweep();
    jest.spyOn(server.carrier, 'assignNumber').mockResolvedValue(null);
    await server.createUser();
    await user.call('deleteAccount', {});
  } finally {
    await server.close();
  }
}

let shapes: QueryShape[];

beforeAll(async () => {
  shapes = recordQueryShapes();
  await runEveryQuery();
});
afterAll(() => jest.restoreAllMocks());

test("every where and orderBy in the server's source is covered", () => {
  const covered = new Set(shapes.flatMap(({ clauses }) => clauses.map((item) => item.callSite)));
  expect([...covered].sort()).toEqual(listQueryCallSites().sort());
});

test('every query has an index', () => {
  expect(shapes.filter((shape) => !hasIndex(shape))).toEqual([]);
});

test.each<[string, QueryShape['queryScope'], Record<string, string>, boolean]>([
  ["the app's listener", 'COLLECTION', { updatedAt: '>' }, true],
  ['a collection group without an override', 'COLLECTION_GROUP', { updatedAt: '>' }, false],
  ['an exempted field', 'COLLECTION', { note: '==' }, false],
  ['the wrong direction', 'COLLECTION', { deleted: '==', status: 'in', createdAt: 'asc' }, false],
])(
  'the check judges a query on entries for %s',
  (_description, queryScope, operators, expected) => {
    const clauses = Object.entries(operators).map(([fieldPath, operator]) => ({
      fieldPath,
      operator,
      callSite: '',
    }));
    expect(hasIndex({ collectionGroup: 'entries', queryScope, clauses })).toBe(expected);
  },
);
