import { at, type JsonObject, objectsIn, parseJson } from './json.ts';
import type { Script } from './scanPage.ts';

/** The data that a Next.js page streams to its components. */
export interface Flight {
  jsonRows: string[];
  /** Long strings have rows of their own, which values such as "$15d" point to. */
  texts: Map<string, string>;
}

const PUSH = 'self.__next_f.push(';

function joinChunks(scripts: Script[]): string {
  const calls = scripts.flatMap(({ body }) => body.split(PUSH).slice(1));
  const chunks = calls.map(call => at(parseJson(call.slice(0, call.lastIndexOf(')'))), '1'));
  return chunks.filter(chunk => typeof chunk === 'string').join('');
}

/** A text row gives its length in UTF-8 bytes and has no terminator. */
function skipBytes(text: string, from: number, bytes: number): number {
  let index = from;
  for (let left = bytes; left > 0 && index < text.length; index += 1) {
    const unit = text.charCodeAt(index);
    const isSurrogate = unit >= 0xd800 && unit <= 0xdfff;
    if (unit < 0x80) left -= 1;
    else left -= unit < 0x800 || isSurrogate ? 2 : 3;
  }
  return index;
}

export function readFlight(scripts: Script[]): Flight {
  const payload = joinChunks(scripts);
  const flight: Flight = { jsonRows: [], texts: new Map() };
  const rowHead = /([\da-f]{0,8}):(?:T([\da-f]{1,8}),)?/y;
  for (let position = 0; position < payload.length;) {
    rowHead.lastIndex = position;
    const [head = '', id, byteLength] = rowHead.exec(payload) ?? [];
    const start = position + head.length;
    if (byteLength) {
      position = skipBytes(payload, start, parseInt(byteLength, 16));
      flight.texts.set(`$${id}`, payload.slice(start, position));
    } else {
      position = payload.indexOf('\n', start) + 1 || payload.length;
      flight.jsonRows.push(payload.slice(start, position));
    }
  }
  return flight;
}

function resolve(value: string, texts: Flight['texts']): string | null {
  return value.startsWith('$$') ? value.slice(1) : (texts.get(value) ?? null);
}

/** The objects of the rows that hold a marker, with their pointers to text resolved. Most rows are translations and are never parsed. */
export function flightObjects({ jsonRows, texts }: Flight, marker: RegExp): JsonObject[] {
  const objects = objectsIn(jsonRows.filter(row => marker.test(row)).map(parseJson));
  for (const object of objects) {
    for (const [key, value] of Object.entries(object)) {
      if (typeof value === 'string' && value.startsWith('$')) object[key] = resolve(value, texts);
    }
  }
  return objects;
}
