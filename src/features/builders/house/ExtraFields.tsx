import { useLingui } from '@lingui/react/macro';
import Fence from 'lucide-react-native/icons/fence';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { MIN_SIZE_FOR_BALCONIES } from '../../../core/builders/house/HouseLayout';
import type { HouseParameters } from '../../../core/builders/house/houseParameters';
import { Card, Divider } from '../../../ui';
import { SwitchField } from '../form/SwitchField';

export function ExtraFields(): ReactNode {
  const { t } = useLingui();
  const { control } = useFormContext<HouseParameters>();
  const [width, depth] = useWatch({ control, name: ['width', 'depth'] });
  const minSize = MIN_SIZE_FOR_BALCONIES;
  const isTooSmall = Math.min(width, depth) < minSize;
  return (
    <Card>
      <SwitchField control={control} name="hasLights" title={t`Lights`} icon={Lightbulb} />
      <Divider />
      <SwitchField
        control={control}
        name="hasBalconies"
        title={t`Balconies`}
        subtitle={isTooSmall ? t`Width and depth must be ${minSize} or more.` : undefined}
        icon={Fence}
        isDisabled={isTooSmall}
      />
    </Card>
  );
}
