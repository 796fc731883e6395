import type { ExtractorType } from '@lingui/conf';
import ts from 'typescript';

/** The English of every `t('…')` in a source file. */
export function findMessages(filename: string, code: string): string[] {
  const messages: string[] = [];

  function visit(node: ts.Node): void {
    if (
      ts.isCallExpression(node) &&
      ts.isIdentifier(node.expression) &&
      node.expression.text === 't'
    ) {
      const [message] = node.arguments;
      if (!message || !ts.isStringLiteralLike(message))
        throw new Error(`${filename} calls t() with something other than a literal.`);
      messages.push(message.text);
    }
    ts.forEachChild(node, visit);
  }

  visit(ts.createSourceFile(filename, code, ts.ScriptTarget.Latest));
  return messages;
}

/** Lingui's own extractor looks for its macros, which need Babel. Benchmarks load the app without it. */
export const extractor: ExtractorType = {
  match: (filename) => /\.tsx?$/.test(filename),
  extract(filename, code, onMessage) {
    for (const id of findMessages(filename, code)) onMessage({ id, origin: [filename, 0] });
  },
};
