import { jsonrepair } from 'jsonrepair';
import { z } from 'zod';

/** A claim as the model wrote it, not yet checked. */
export interface Draft {
  quotes: string[];
  claim: string;
  term: string | null;
}

const words = z
  .string()
  .regex(/[\p{L}\p{N}]/u)
  .transform(text => text.replace(/\s+/g, ' ').trim());
const quoteList = z
  .union([z.array(z.string()), z.string().transform(quote => [quote])])
  .catch([]);

const draftSchema = z
  .object({
    quote: quoteList,
    quotes: quoteList,
    claim: words,
    term: words.nullable().catch(null),
  })
  .transform(({ quote, quotes, ...rest }) => ({
    ...rest,
    quotes: [...quote, ...quotes],
  }));

/**
 * An innermost object that the model closed itself. Only these are repaired,
 * because repair would close a cut-off one and pass it off as whole.
 */
const CLOSED_OBJECT = /\{(?:[^{}"]|"(?:[^"\\]|\\[^])*")*\}/g;
const QUOTE_VALUE =
  /("quote"\s*:\s*")((?:(?!"\s*:)[^])*?)(?="\s*,\s*"claim"\s*:)/g;
const ESCAPED_LIST = /"\s*\[(?:\s|\\n)*\{(?:\s|\\n)*\\"/;
const ESCAPE = /\\(?:["\\/bfnrt]|u[0-9a-fA-F]{4})/g;

function unwrapList(reply: string): string {
  const start = reply.search(ESCAPED_LIST);
  return start === -1
    ? ''
    : reply.slice(start).replace(ESCAPE, escape => JSON.parse(`"${escape}"`));
}

/** Models copy dialogue with its quote marks unescaped, where repair would end the string. */
function escapeQuoteMarks(json: string): string {
  return json.replace(
    QUOTE_VALUE,
    (_, key: string, quote: string) =>
      key + quote.replace(/\\[^]|"/g, mark => (mark === '"' ? '\\"' : mark)),
  );
}

/** Repair comes second, as it misreads some valid strings that hold brackets. */
function parseObject(json: string): object {
  try {
    return JSON.parse(json);
  } catch {
    return JSON.parse(jsonrepair(json));
  }
}

function draftsIn(json: string): Draft[] {
  return (escapeQuoteMarks(json).match(CLOSED_OBJECT) ?? []).flatMap(object => {
    try {
      const fields = Object.entries(parseObject(object)).map(([key, value]) => [
        key.toLowerCase(),
        value,
      ]);
      return [draftSchema.parse(Object.fromEntries(fields))];
    } catch {
      return [];
    }
  });
}

/** Whether the reply ends inside an object. */
export function breaksOff(reply: string): boolean {
  const rest = escapeQuoteMarks(reply).split(CLOSED_OBJECT).at(-1) ?? '';
  return /\{\s*(?:["'“]|$)/.test(rest);
}

/** The whole claims of a reply, whatever surrounds them and wherever it stops. */
export function readReply(reply: string): Draft[] {
  const drafts = draftsIn(reply);
  return drafts.length > 0 ? drafts : draftsIn(unwrapList(reply));
}
