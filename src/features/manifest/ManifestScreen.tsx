import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import { readManifest } from '../../core/pack/manifest';
import { MANIFEST_PATH } from '../../core/pack/packPaths';
import { useRootNavigation, type ScreenProps } from '../../navigation/routes';
import { Notice } from '../../ui';
import { ProjectLoader, type OpenProject } from '../storage';
import { IconSection } from './IconSection';
import { InvalidFileNotice } from './InvalidFileNotice';
import { ManifestForm } from './ManifestForm';
import { PackFileScreen } from './PackFileScreen';
import { useFileText } from './useFileText';
import { UuidSection } from './UuidSection';

export function ManifestScreen({ route }: ScreenProps<'Manifest'>): ReactNode {
  const { t } = useLingui();
  return (
    <ProjectLoader projectId={route.params.projectId}>
      {(project) => (
        <PackFileScreen project={project} path={MANIFEST_PATH} title={t`Manifest`}>
          <IconSection project={project} />
          <ManifestSections project={project} />
        </PackFileScreen>
      )}
    </ProjectLoader>
  );
}

function ManifestSections({ project }: { readonly project: OpenProject }): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const text = useFileText(project, MANIFEST_PATH);
  const result = useMemo(() => (text === undefined ? undefined : readManifest(text)), [text]);

  if (!result) {
    const action = {
      label: t`Export`,
      onPress: () => navigation.navigate('Export', { projectId: project.id }),
    };
    return (
      <Notice tone="error" action={action}>{t`This pack has no manifest. Export can make a new one.`}</Notice>
    );
  }
  if (result.kind !== 'parsed') {
    return (
      <InvalidFileNotice
        project={project}
        path={MANIFEST_PATH}
        line={result.kind === 'invalidJson' ? result.line : 1}
      />
    );
  }
  return (
    <>
      <ManifestForm project={project} manifest={result.manifest} />
      <UuidSection project={project} manifest={result.manifest} />
    </>
  );
}
