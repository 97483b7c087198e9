import { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

export interface QueryClause {
  fieldPath: string;
  /** A `where` operator, or the direction of an `orderBy`. */
  operator: string;
  /** `<source file>:<line>` of the call. */
  callSite: string;
}

export interface QueryShape {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  clauses: QueryClause[];
}

/** The builder methods that do not affect which index a query needs. */
const NEUTRAL_METHODS = [
  'select',
  'limit',
  'offset',
  'startAt',
  'startAfter',
  'endAt',
  'endBefore',
];

function observeMethod(
  prototype: any,
  methodName: string,
  onCall: (call: { receiver: any; parameters: any[]; result: any }) => void,
) {
  const method = prototype[methodName];
  jest.spyOn(prototype, methodName).mockImplementation(function (this: unknown, ...parameters) {
    const result = method.apply(this, parameters);
    onCall({ receiver: this, parameters, result });
    return result;
  });
}

/** Records the shape of every query that runs until `jest.restoreAllMocks` is called. */
export function recordQueryShapes(): QueryShape[] {
  const executedShapes: QueryShape[] = [];
  const shapesByQuery = new WeakMap<Query, QueryShape>();

  function getShape(query: Query): QueryShape {
    if (!(query instanceof CollectionReference)) return shapesByQuery.get(query)!;
    return { collectionGroup: query.id, queryScope: 'COLLECTION', clauses: [] };
  }

  observeMethod(Firestore.prototype, 'collectionGroup', ({ parameters, result }) => {
    const [collectionGroup] = parameters;
    shapesByQuery.set(result, { collectionGroup, queryScope: 'COLLECTION_GROUP', clauses: [] });
  });
  for (const methodName of ['where', 'orderBy']) {
    observeMethod(Query.prototype, methodName, ({ receiver, parameters, result }) => {
      const [field, operator = 'asc'] = parameters;
      const callSite = /functions\/src\/[^:]+:\d+/.exec(new Error().stack!)?.[0] ?? '';
      const shape = getShape(receiver);
      const clause = { fieldPath: String(field), operator, callSite };
      shapesByQuery.set(result, { ...shape, clauses: [...shape.clauses, clause] });
    });
  }
  for (const methodName of NEUTRAL_METHODS) {
    observeMethod(Query.prototype, methodName, ({ receiver, result }) => {
      shapesByQuery.set(result, getShape(receiver));
    });
  }
  observeMethod(Query.prototype, 'get', ({ receiver }) => executedShapes.push(getShape(receiver)));
  observeMethod(Transaction.prototype, 'get', ({ parameters: [target] }) => {
    if (target instanceof Query) executedShapes.push(getShape(target));
  });
  return executedShapes;
}
