import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

/** Returns how many document reads Firestore would bill for what runs during `action`. */
export async function countFirestoreReads(action: () => Promise<unknown>): Promise<number> {
  const spies = [
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  try {
    await action();
    const results = await Promise.all(
      spies.flatMap((spy) => spy.mock.results.map((result) => result.value)),
    );
    // A result is a query snapshot, an array of documents or one document. An empty one costs 1.
    return results.reduce((sum, result) => sum + (result.size || result.length || 1), 0);
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}
