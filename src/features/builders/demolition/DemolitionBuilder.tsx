import type { ReactNode } from 'react';
import { demolitionBuilder } from '../../../core/builders/demolition/demolitionBuilder';
import type { BuilderProps } from '../BuilderProps';
import { BuilderForm } from '../form/BuilderForm';
import { ChargeFields } from './ChargeFields';
import { getSeeThroughView } from './getSeeThroughView';
import { RegionFields } from './RegionFields';

export function DemolitionBuilder(props: BuilderProps): ReactNode {
  return (
    <BuilderForm {...props} builder={demolitionBuilder} getPreviewAdditions={getSeeThroughView}>
      <RegionFields project={props.project} />
      <ChargeFields />
    </BuilderForm>
  );
}
