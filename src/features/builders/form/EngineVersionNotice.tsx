import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { getRaisedEngineVersion, type BuildProgram } from '../../../core/builders';
import { formatVersion } from '../../../core/catalog/gameVersion';
import { Notice } from '../../../ui';
import { useProjectValue, type OpenProject } from '../../storage';

interface EngineVersionNoticeProps {
  readonly project: OpenProject;
  readonly program: BuildProgram;
}

/** Says so when saving `program` will raise the pack's `min_engine_version`. */
export function EngineVersionNotice({ project, program }: EngineVersionNoticeProps): ReactNode {
  const { t } = useLingui();
  const raisedVersion = getRaisedEngineVersion(useProjectValue(project, 'source'), program);
  if (!raisedVersion) return null;
  const version = formatVersion(raisedVersion);
  return <Notice>{t`The pack will need game version ${version} or newer.`}</Notice>;
}
