import * as v from 'valibot';

import { ConnectionError, RefusalError } from '@/api-client/errors';

const OPERATORS = {
  '==': (value, operand) => value === operand,
  in: (value, operand) => operand.includes(value),
  '>=': (value, operand) => value !== null && value >= operand,
  '<': (value, operand) => value !== null && value < operand,
};

const getField = (document, fieldPath) => fieldPath.split('.').reduce((value, field) => value?.[field], document);

export function createRefusal(reason, details) {
  return new RefusalError(reason, { reason, ...details });
}

/**
 * An `ApiClient` that serves the documents that a test gives it. It has no rules and no handlers: a test sets the
 * response of each callable that it uses, as in `server.callables.acceptOffer.mockResolvedValue(…)`.
 */
export function createFakeServer() {
  const documentsByPath = new Map();
  const listeners = new Set();
  let isReachable = true;

  function selectDocuments({ collection, filters = [], order, limit }) {
    const documents = [...documentsByPath]
      .filter(([path]) => path.startsWith(`${collection}/`))
      .map(([, document]) => document)
      .filter((document) =>
        filters.every(([field, operator, operand]) => OPERATORS[operator](getField(document, field), operand)),
      );
    if (order) documents.sort((first, second) => (first[order[0]] - second[order[0]]) * (order[1] === 'asc' ? 1 : -1));
    return documents.slice(0, limit);
  }

  /** As the SDK does, it reports only a result that has changed, and keeps the objects of unchanged documents. */
  function notifyListener(listener) {
    if (!isReachable || !listeners.has(listener)) return;
    const { query, observer, itemsByDocument, previousDocuments } = listener;
    const { documentPath } = query.source;
    const documents = documentPath ? [documentsByPath.get(documentPath) ?? null] : selectDocuments(query.source);
    if (
      previousDocuments?.length === documents.length &&
      documents.every((document, index) => document === previousDocuments[index])
    )
      return;
    listener.previousDocuments = documents;

    for (const document of documents.filter((other) => !itemsByDocument.has(other))) {
      const result = v.safeParse(v.nullable(query.documentSchema), document);
      itemsByDocument.set(document, result.success ? result.output : undefined);
    }
    const items = documents.map((document) => itemsByDocument.get(document)).filter((item) => item !== undefined);
    observer.onSnapshot({
      data: documentPath ? items[0] : items,
      isFromCache: false,
      isIncomplete: items.length < documents.length,
    });
  }

  function assertReachable() {
    if (!isReachable) throw new ConnectionError('The fake server is unreachable');
  }

  async function writeDocument(path, changes) {
    // Offline, a write of the SDK never settles.
    if (!isReachable) await new Promise(() => {});
    server.updateDocument(path, changes);
  }

  const createUnsetCallable = (name) =>
    jest.fn(() => Promise.reject(new Error(`The test set no response for ${name}`)));
  const callables = {
    getServerTime: jest.fn(async () => ({ server_time: Date.now() })),
    setPushToken: jest.fn(({ token, platform = null }) =>
      writeDocument(`profiles/${server.userId}`, { push_token: token, push_platform: platform }),
    ),
  };

  const server = {
    /** The signed-in user. */
    userId: null,
    callables: new Proxy(callables, { get: (mocks, name) => (mocks[name] ??= createUnsetCallable(name)) }),
    getDocument: (path) => documentsByPath.get(path),
    /** Creates or replaces documents in one commit. The keys of `documentsByCollection` are collection names. */
    setDocuments(documentsByCollection) {
      for (const [collection, documents] of Object.entries(documentsByCollection)) {
        documents.forEach((document) => documentsByPath.set(`${collection}/${document.id}`, document));
      }
      listeners.forEach(notifyListener);
    },
    updateDocument(path, changes) {
      documentsByPath.set(path, { ...documentsByPath.get(path), ...changes });
      listeners.forEach(notifyListener);
    },
    deleteDocument(path) {
      documentsByPath.delete(path);
      listeners.forEach(notifyListener);
    },
    /** Fails each listener whose collection or document path is `path`. `code` is that of a FirestoreError. */
    failListeners(path, code) {
      for (const listener of listeners) {
        const { collection, documentPath } = listener.query.source;
        if ((collection ?? documentPath) !== path) continue;
        listeners.delete(listener);
        listener.observer.onError(Object.assign(new Error(code), { code }));
      }
    },
    setIsReachable(newValue) {
      isReachable = newValue;
      listeners.forEach(notifyListener);
    },
    getListenerCount: () => listeners.size,

    api: {
      createCaller: () => async (name, request) => {
        assertReachable();
        return server.callables[name](request);
      },
      /** The custom token is the user's id. */
      signIn: async (customToken) => (server.userId = customToken),
      signOut: jest.fn(async () => void (server.userId = null)),
      onUserChange: jest.fn(() => () => {}),
      startListener(query, observer) {
        const listener = { query, observer, itemsByDocument: new Map() };
        listeners.add(listener);
        queueMicrotask(() => notifyListener(listener));
        return () => listeners.delete(listener);
      },
      async fetchSum(source, field) {
        assertReachable();
        const documents = selectDocuments(source);
        return { sum: documents.reduce((sum, document) => sum + document[field], 0), documentCount: documents.length };
      },
      writePreferences: jest.fn((userId, changes) => writeDocument(`profiles/${userId}`, changes)),
      writeAcknowledgement: jest.fn((noticeId) =>
        writeDocument(`changeNotices/${noticeId}`, { acknowledged_at: Date.now() }),
      ),
      pingFirestore: jest.fn(async () => assertReachable()),
      resetFirestore: jest.fn(),
    },
  };
  return server;
}
