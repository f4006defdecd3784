import { extname } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import type { SgNode } from '@ast-grep/napi';
import type { Source } from './sources';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES: Record<string, string | undefined> = {
  '.kt': 'kotlin',
  '.swift': 'swift',
};

function withDescendants(node: SgNode): SgNode[] {
  return [node, ...node.children().flatMap(withDescendants)];
}

function nodesOf({ path, text }: Source): SgNode[] {
  const language = LANGUAGES[extname(path)];
  return language ? withDescendants(parse(language, text).root()) : [];
}

/** The parser recovers from a missing token by inserting an empty leaf. */
function isFault(node: SgNode): boolean {
  return node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
}

export function syntaxProblems(sources: Source[]): string[] {
  return sources.flatMap(source =>
    nodesOf(source)
      .filter(isFault)
      .map(
        node => `${source.path}:${node.range().start.line + 1} does not parse`,
      ),
  );
}

export function stringLiterals(source: Source): string[] {
  return nodesOf(source)
    .filter(node => String(node.kind()).endsWith('string_literal'))
    .map(node => node.text().slice(1, -1));
}
