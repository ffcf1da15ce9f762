import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  DEMOLITION_RANGES,
  type DemolitionParameters,
} from '../../../core/builders/demolition/demolitionParameters';
import { TICKS_PER_SECOND } from '../../../core/catalog/gameLimits';
import { Section } from '../../../ui';
import { FieldRow } from '../form/FieldRow';
import { IntegerField } from '../form/IntegerField';

export function ChargeFields(): ReactNode {
  const { t } = useLingui();
  const { control } = useFormContext<DemolitionParameters>();
  const secondCount = useWatch({ control, name: 'fuseTicks' }) / TICKS_PER_SECOND;
  return (
    <Section
      title={t`TNT`}
      footnote={t`You also get a function named “defuse” that stops the fuse and removes the TNT.`}
      isPadded
    >
      <FieldRow>
        <IntegerField
          control={control}
          name="spacing"
          label={t`Spacing`}
          range={DEMOLITION_RANGES.spacing}
          refinementError={t`That much TNT would freeze the game. Use a wider spacing or a smaller region.`}
        />
        <IntegerField
          control={control}
          name="fuseTicks"
          label={t`Fuse in ticks`}
          range={DEMOLITION_RANGES.fuseTicks}
          step={TICKS_PER_SECOND}
          hint={t({ message: plural(secondCount, { one: '# second', other: '# seconds' }) })}
        />
      </FieldRow>
    </Section>
  );
}
