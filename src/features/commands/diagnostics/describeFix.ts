import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { formatVersion } from '../../../core/catalog';
import type { Fix, FixTitle } from '../../../core/language';
import { shortenText } from './formatCode';

/** Returns the label of a fix's button. */
export function describeFix(fix: Fix): MessageDescriptor {
  switch (fix.kind) {
    case 'replaceLine':
      return describeTitle(fix.title);
    case 'createFunction':
      return msg`Create ${{ name: shortenText(fix.functionName) }}`;
    case 'raiseEngineVersion':
      return msg`Use game version ${{ version: formatVersion(fix.version) }}`;
    case 'updatePack':
      return msg`Update pack`;
  }
}

function describeTitle(title: FixTitle): MessageDescriptor {
  const code = 'text' in title ? shortenText(title.text) : '';
  switch (title.action) {
    case 'replace':
      return msg`Change to ${code}`;
    case 'insert':
      return msg`Add ${code}`;
    case 'remove':
      return msg`Remove ${code}`;
    case 'addQuotes':
      return msg`Add double quotes`;
    case 'swapArguments':
      return msg`Swap the order`;
    case 'useBedrockSyntax':
      return msg`Rewrite for Bedrock`;
    case 'useCurrentSyntax':
      return msg`Update line`;
    case 'usePlainPunctuation':
      return msg`Use plain symbols`;
    case 'convertToRawtext':
      return msg`Change to ${{ code: 'rawtext' }}`;
    case 'splitFill':
      return msg`Split into smaller parts`;
    case 'moveComment':
      return msg`Move the comment up`;
  }
}
