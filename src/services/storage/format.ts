import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import { FORMAT_VERSION } from '../../constants/version';

export const anyRecord = z.looseObject({ version: z.int().positive() });

export type AnyRecord = z.infer<typeof anyRecord>;

export class NewerFormatError extends Error {}

export function serializeRecord(record: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...record });
}

export function parseRecord<T>(json: string, schema: z.ZodType<T>): T {
  const record = anyRecord.parse(JSON.parse(json));
  if (record.version > FORMAT_VERSION) {
    throw new NewerFormatError();
  }
  return schema.parse(record);
}

/** It cannot stand inside a string, where a quote mark is escaped. */
const OBJECT_START = /(?=\{"\w+":)/;
const FLAT_OBJECT = /^\{[^"}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"}]*)*\}/;

/** The flat objects that are still whole in a damaged file. Nothing is guessed or mended. */
export function salvage<T>(remains: Uint8Array[], schema: z.ZodType<T>): T[] {
  const decoder = new TextDecoder();
  return remains
    .map(bytes => decoder.decode(bytes, { stream: true }))
    .join('')
    .split(OBJECT_START)
    .flatMap(piece => {
      const [object = ''] = FLAT_OBJECT.exec(piece) ?? [];
      try {
        return [schema.parse(JSON.parse(object))];
      } catch {
        return [];
      }
    });
}
