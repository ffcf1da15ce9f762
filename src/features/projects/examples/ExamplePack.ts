import type { I18n, MessageDescriptor } from '@lingui/core';
import type { ExampleFunctionName } from '../../../core/examples';

export interface ExamplePack {
  /** Also the project's namespace. */
  readonly id: 'cottage' | 'lighthouse' | 'rainbow';
  readonly name: MessageDescriptor;
  readonly description: MessageDescriptor;
  /** An icon of the free icon pack. */
  readonly iconKey: string;
  /** `main` calls these in order. */
  readonly parts: readonly ExamplePart[];
  /** Returns the lines of a function that runs every tick. */
  readonly createTickLines?: (i18n: I18n) => string[];
}

export interface ExamplePart {
  readonly functionName: ExampleFunctionName;
  readonly comment: MessageDescriptor;
}
