import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import {
  DEMOLITION_RANGES,
  MIN_REGION_SIZE,
  type DemolitionParameters,
} from '../../../core/builders/demolition/demolitionParameters';
import { Section } from '../../../ui';
import type { OpenProject } from '../../storage';
import { FieldRow } from '../form/FieldRow';
import { IntegerField } from '../form/IntegerField';
import { RegionPicker } from './RegionPicker';

export function RegionFields({ project }: { readonly project: OpenProject }): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`Region`} footnote={t`Counted from where you stand when you run the function.`} isPadded>
      <RegionPicker project={project} />
      <AxisFields axis="x" />
      <AxisFields axis="y" />
      <AxisFields axis="z" />
    </Section>
  );
}

function AxisFields({ axis }: { readonly axis: 'x' | 'y' | 'z' }): ReactNode {
  const { t } = useLingui();
  const { control } = useFormContext<DemolitionParameters>();
  const axisName = axis.toUpperCase();
  const minDistance = MIN_REGION_SIZE - 1;
  return (
    <FieldRow>
      <IntegerField
        control={control}
        name={`from.${axis}`}
        label={t`From ${axisName}`}
        range={DEMOLITION_RANGES[axis]}
        refinementError={t`TNT can’t go where you stand. Move the region.`}
      />
      <IntegerField
        control={control}
        name={`to.${axis}`}
        label={t`To ${axisName}`}
        range={DEMOLITION_RANGES[axis]}
        refinementError={t`Keep the two numbers at least ${minDistance} apart.`}
      />
    </FieldRow>
  );
}
