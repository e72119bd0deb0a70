import { storableText } from '@analyser/contract/schemas/scalars';

/** Makes plain data from outside (a page, an image, a model) fit for PostgreSQL, as the schemas do for requests. */
export function storable<Data>(data: Data): Data {
  if (typeof data === 'string') return storableText(data) as Data;
  if (Array.isArray(data)) return data.map(storable) as Data;
  if (typeof data !== 'object' || data === null) return data;
  return Object.fromEntries(storable(Object.entries(data))) as Data;
}
