import { useLingui } from '@lingui/react/macro';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { FREE_ICON_PACK_ID } from '../../../core/entitlement/products';
import { createPackFiles } from '../../../core/pack/createPackFiles';
import { useRootNavigation } from '../../../navigation/routes';
import { useToast } from '../../../ui';
import { renderPackIcon } from '../../icons';
import { useProjectGate } from '../../purchases';
import { DISK_FAILURE_MESSAGE, useProjectRepository } from '../../storage';
import { useRecordEvent } from '../../telemetry';
import { createExampleFunctions } from './createExampleFunctions';
import type { ExamplePack } from './ExamplePack';

const MUTATION_KEY = ['openExample'];

interface ExampleOpener {
  readonly pendingExample: ExamplePack | undefined;
  /** Copies `example` into a new project and shows it in 3D, with its editor one step back. */
  readonly openExample: (example: ExamplePack) => void;
}

export function useOpenExample(): ExampleOpener {
  const { t, i18n } = useLingui();
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();
  const repository = useProjectRepository();
  const { requestProjectSlot } = useProjectGate();
  const recordEvent = useRecordEvent();
  const showToast = useToast();

  async function copyExample(example: ExamplePack): Promise<string> {
    const icon = { iconPackId: FREE_ICON_PACK_ID, iconKey: example.iconKey };
    const emptyPackFiles = createPackFiles({
      name: t(example.name),
      description: t(example.description),
      iconBytes: renderPackIcon(icon),
      createUuid: repository.createUuid,
    });
    const files = new Map([...emptyPackFiles, ...createExampleFunctions(i18n, example)]);
    return (await repository.createProject({ files, namespace: example.id, ...icon })).id;
  }

  const { isPending, variables, mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (example: ExamplePack) => {
      if (!(await requestProjectSlot())) return;
      const projectId = await copyExample(example);
      recordEvent({ name: 'project_created' });
      navigation.navigate('Editor', { projectId });
      navigation.navigate('Preview', { projectId, entryFunction: 'main' });
    },
    onError: () => showToast({ tone: 'error', message: t(DISK_FAILURE_MESSAGE) }),
  });

  // `isPending` changes only with the next render, which a double tap can precede.
  function openExample(example: ExamplePack): void {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate(example);
  }

  return { pendingExample: isPending ? variables : undefined, openExample };
}
