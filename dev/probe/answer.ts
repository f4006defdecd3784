import { unpaged } from '../../src/document/pages';
import { sentencesIn } from '../../src/document/sentences';
import { locateQuote } from '../../src/evidence/locating/locateQuote';
import { rankChunks } from '../../src/evidence/ranking/rankChunks';
import { checkClaim } from '../../src/evidence/runs/checking/checkClaim';
import { sampleChunks } from '../../src/evidence/sampling/sampleChunks';
import { findAll } from '../../src/evidence/search/findAll';
import { ImportRefusal } from '../../src/services/import/ImportRefusal';
import type {
  DocumentKind,
  SourceText,
  TextRange,
} from '../../src/types/document';
import { readSource } from '../node/readSource';

type Request =
  | { op: 'import'; path: string }
  | { op: 'read'; path: string; queries?: string[] }
  | { op: 'locate'; text: string; quotes: string[]; kind?: DocumentKind }
  | { op: 'check'; text: string; quotes: string[]; claim: string }
  | { op: 'sample'; text: string; count: number; path?: string }
  | { op: 'retrieve'; text: string; question: string };

const pair = ({ start, end }: TextRange) => [start, end];
const whole = ({ text }: SourceText) => ({ start: 0, end: text.length });

async function ifImports(
  path: string,
  describe: (source: SourceText & { textHash: string }) => object,
) {
  try {
    return { outcome: 'imports', ...(await describe(await readSource(path))) };
  } catch (error) {
    if (error instanceof ImportRefusal) {
      return { outcome: error.code, message: error.message };
    }
    throw error;
  }
}

async function read(source: SourceText, queries: string[] = []) {
  const hits = await Promise.all(queries.map(query => findAll(source, query)));
  return {
    sentences: sentencesIn(source, whole(source)).map(({ text }) => text),
    hits: hits.map(({ length }) => length),
  };
}

function locate(source: SourceText, quotes: string[]) {
  const first = (quote: string) =>
    locateQuote(source, [whole(source)], quote).map(pair)[0] ?? null;
  return { ranges: quotes.map(first) };
}

function check(source: SourceText, draft: { quotes: string[]; claim: string }) {
  const ranges = [whole(source)];
  const sentences = sentencesIn(source, whole(source));
  const claim = checkClaim(source, { ranges, sentences }, draft);
  const cited = claim.wording === 'model' ? 'claim' : 'source';
  return { shown: claim.supported ? cited : 'unverified' };
}

export async function answer(request: Request): Promise<object> {
  switch (request.op) {
    case 'import':
      return ifImports(request.path, ({ text, pageStarts, textHash }) => ({
        text,
        pageStarts,
        textHash,
      }));
    case 'read':
      return ifImports(request.path, source => read(source, request.queries));
    case 'locate':
      return locate(
        unpaged(request.kind ?? 'markdown', request.text),
        request.quotes,
      );
    case 'check':
      return check(unpaged('text', request.text), request);
    case 'sample': {
      const { text, path, count } = request;
      const source = path ? await readSource(path) : unpaged('text', text);
      return { chunks: sampleChunks(source, { count }).map(pair) };
    }
    case 'retrieve': {
      const source = unpaged('text', request.text);
      return { chunks: (await rankChunks(source, request.question)).map(pair) };
    }
    default:
      throw new Error(
        '"op" must be import, read, locate, check, sample or retrieve.',
      );
  }
}
