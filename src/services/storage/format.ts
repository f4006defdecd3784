import { z } from 'zod';
import { FORMAT_VERSION } from '../../constants/version';

const versioned = z.object({ version: z.int().positive() });

export class NewerFormatError extends Error {}

export function serializeRecord(record: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...record });
}

export function parseRecord<T>(json: string, schema: z.ZodType<T>): T {
  const record: unknown = JSON.parse(json);
  if (versioned.parse(record).version > FORMAT_VERSION) {
    throw new NewerFormatError();
  }
  return schema.parse(record);
}
