import { unpaged } from '../../src/document/pages';
import { chunkAt, chunkCount } from '../../src/evidence/chunking/chunks';
import { locateQuotes } from '../../src/evidence/locating/locateQuotes';
import { rankChunks } from '../../src/evidence/ranking/rankChunks';
import { sampleChunks } from '../../src/evidence/sampling/sampleChunks';
import { ImportRefusal } from '../../src/services/import/ImportRefusal';
import type { TextRange } from '../../src/types/document';
import { readSource } from '../node/readSource';

type Request =
  | { op: 'import'; path: string }
  | { op: 'locate'; text: string; quotes: string[] }
  | { op: 'sample'; text: string; count: number }
  | { op: 'retrieve'; text: string; question: string };

const pair = ({ start, end }: TextRange) => [start, end];

async function importFile(path: string) {
  try {
    return { outcome: 'imports', ...(await readSource(path)) };
  } catch (error) {
    if (error instanceof ImportRefusal) {
      return { outcome: error.code, message: error.message };
    }
    throw error;
  }
}

function locate(text: string, quotes: string[]) {
  const source = unpaged('text', text);
  const everyChunk = Array.from({ length: chunkCount(text) }, (_, index) =>
    chunkAt(source, index),
  );
  const ranges = locateQuotes(text, everyChunk, quotes);
  return { ranges: ranges.map(range => range && pair(range)) };
}

export async function answer(request: Request): Promise<object> {
  switch (request.op) {
    case 'import':
      return importFile(request.path);
    case 'locate':
      return locate(request.text, request.quotes);
    case 'sample': {
      const { text, count } = request;
      return {
        chunks: sampleChunks(unpaged('text', text), { count }).map(pair),
      };
    }
    case 'retrieve': {
      const chunks = await rankChunks(
        unpaged('text', request.text),
        request.question,
      );
      return { chunks: chunks.map(pair) };
    }
    default:
      throw new Error('"op" must be import, locate, sample or retrieve.');
  }
}
