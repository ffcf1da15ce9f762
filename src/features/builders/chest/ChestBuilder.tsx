import type { ReactNode } from 'react';
import { chestBuilder } from '../../../core/builders/chest/chestBuilder';
import type { BuilderProps } from '../BuilderProps';
import { BuilderForm } from '../form/BuilderForm';
import { ChestFields } from './ChestFields';

export function ChestBuilder(props: BuilderProps): ReactNode {
  return (
    <BuilderForm {...props} builder={chestBuilder}>
      <ChestFields />
    </BuilderForm>
  );
}
