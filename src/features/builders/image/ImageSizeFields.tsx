import { Trans, useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import {
  getBuildSize,
  IMAGE_RANGES,
  type ImageParameters,
} from '../../../core/builders/image/imageParameters';
import { Notice, Section } from '../../../ui';
import { FieldRow } from '../form/FieldRow';
import { IntegerField } from '../form/IntegerField';
import type { Subject } from './useSubject';

const WIDTH_STEP = 8;

export function ImageSizeFields({ subject }: { readonly subject: Subject }): ReactNode {
  const { t } = useLingui();
  const { control } = useFormContext<ImageParameters>();
  const { errors } = useFormState({ control });
  const [width, shape, groundLevel] = useWatch({ control, name: ['width', 'shape', 'groundLevel'] });
  const hasSize = subject.kind === 'found' && !errors.width && !errors.groundLevel;
  const buildSize = hasSize ? getBuildSize(subject.size, { width, shape, groundLevel }) : undefined;
  const size = buildSize ? `${buildSize.width} × ${buildSize.height}` : '';

  return (
    <Section
      title={t`Size`}
      footnote={buildSize && t`The build is ${size} blocks and appears north of you.`}
      isPadded
    >
      <FieldRow>
        <IntegerField
          control={control}
          name="width"
          label={t`Width`}
          range={IMAGE_RANGES.width}
          step={WIDTH_STEP}
        />
        <IntegerField
          control={control}
          name="groundLevel"
          label={t`Ground level (Y)`}
          range={IMAGE_RANGES.groundLevel}
        />
      </FieldRow>
      {buildSize && buildSize.width < width && (
        <Notice tone="warning">
          <Trans>Made smaller to fit the build limit.</Trans>
        </Notice>
      )}
    </Section>
  );
}
