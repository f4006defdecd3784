import { jsonrepair } from 'jsonrepair';
import { z } from 'zod';

/** A claim as the model wrote it, not yet checked. */
export interface Draft {
  quote: string;
  claim: string;
}

const draftSchema = z.object({
  quote: z.string().catch(''),
  claim: z
    .string()
    .regex(/[\p{L}\p{N}]/u)
    .transform(claim => claim.replace(/\s+/g, ' ').trim()),
});

/**
 * An innermost object that the model closed itself. Only these are repaired,
 * because repair would close a cut-off one and pass it off as whole.
 */
const CLOSED_OBJECT = /\{(?:[^{}"]|"(?:[^"\\]|\\[^])*")*\}/g;
const ESCAPED_LIST = /"\s*\[(?:\s|\\n)*\{(?:\s|\\n)*\\"/;
const ESCAPE = /\\(?:["\\/bfnrt]|u[0-9a-fA-F]{4})/g;

function unwrapList(reply: string): string {
  const start = reply.search(ESCAPED_LIST);
  return start === -1
    ? ''
    : reply.slice(start).replace(ESCAPE, escape => JSON.parse(`"${escape}"`));
}

function draftsIn(json: string): Draft[] {
  return (json.match(CLOSED_OBJECT) ?? []).flatMap(object => {
    try {
      return [draftSchema.parse(JSON.parse(jsonrepair(object)))];
    } catch {
      return [];
    }
  });
}

/** The whole claims of a reply, whatever surrounds them and wherever it stops. */
export function readReply(reply: string): Draft[] {
  const drafts = draftsIn(reply);
  return drafts.length > 0 ? drafts : draftsIn(unwrapList(reply));
}
