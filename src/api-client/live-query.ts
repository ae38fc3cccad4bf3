import * as v from 'valibot';

/** A time is given as a Date. */
export type QueryFilter = [field: string, operator: '==' | 'in' | '>=' | '<', value: unknown];

export interface CollectionSource {
  collection: string;
  filters?: QueryFilter[];
  order?: [field: string, direction: 'asc' | 'desc'];
  limit?: number;
}

/** Describes a Firestore listener. Queries with equal keys share one listener and one cache entry. */
export interface LiveQuery<Data> {
  key: string;
  source: CollectionSource | { documentPath: string };
  documentSchema: v.GenericSchema;
  resultSchema: v.GenericSchema<unknown, Data>;
}

/** The data is null when the document does not exist. */
export function createDocumentQuery<Item>(
  documentPath: string,
  documentSchema: v.GenericSchema<unknown, Item>,
): LiveQuery<Item | null> {
  return { key: documentPath, source: { documentPath }, documentSchema, resultSchema: v.nullable(documentSchema) };
}

export function createCollectionQuery<Item>(
  collection: string,
  documentSchema: v.GenericSchema<unknown, Item>,
  constraints: Omit<CollectionSource, 'collection'> = {},
): LiveQuery<Item[]> {
  const source = { collection, ...constraints };
  return { key: JSON.stringify(source), source, documentSchema, resultSchema: v.array(documentSchema) };
}
