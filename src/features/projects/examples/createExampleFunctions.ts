import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { EXAMPLE_FUNCTIONS } from '../../../core/examples';
import type { PackFiles } from '../../../core/pack/packFiles';
import { formatJson } from '../../../core/pack/packJson';
import { getFunctionPath, MAIN_FUNCTION_PATH, TICK_JSON_PATH } from '../../../core/pack/packPaths';
import { encodeText } from '../../../core/pack/packText';
import type { ExamplePack } from './ExamplePack';

/** Returns an example's functions directory, with comments in the language of `i18n`. */
export function createExampleFunctions(i18n: I18n, example: ExamplePack): PackFiles {
  const files = new Map<string, Uint8Array>();
  const mainLines = [
    `# ${i18n._(msg`Tap a function’s name to open it. Change a block and see what happens!`)}`,
  ];

  for (const { functionName, comment } of example.parts) {
    const commentLine = `# ${i18n._(comment)}`;
    mainLines.push('', commentLine, `function ${functionName}`);
    files.set(
      getFunctionPath(functionName),
      encodeLines([commentLine, EXAMPLE_FUNCTIONS[functionName].trim()]),
    );
  }
  files.set(MAIN_FUNCTION_PATH, encodeLines(mainLines));

  if (example.createTickLines) {
    const tickFunctionName = `${example.id}/game`;
    files.set(getFunctionPath(tickFunctionName), encodeLines(example.createTickLines(i18n)));
    files.set(TICK_JSON_PATH, encodeText(formatJson({ values: [tickFunctionName] })));
  }
  return files;
}

function encodeLines(lines: readonly string[]): Uint8Array {
  return encodeText(`${lines.join('\n')}\n`);
}
