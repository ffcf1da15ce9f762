import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { getFileTitle } from '../../../../core/editing/packEntry';
import editorPageAsset from '../../../../generated/editorPage.html';
import { useServices } from '../../../../services/Services';
import { usePreference } from '../../../../store';
import { type ColorName, typography, useTheme } from '../../../../ui';
import { MAX_FONT_SCALE } from '../../../../ui/Text';
import { type OpenProject, useProjectValue } from '../../../storage';
import type { PageConnection } from './PageConnection';

interface PageHostProps {
  readonly connection: PageConnection;
  readonly project: OpenProject;
  readonly path: string;
  readonly errorColorName: ColorName;
}

const LINE_HEIGHT_RATIO = typography.code.lineHeight / typography.code.fontSize;

/** Mounts the page, keeps its configuration current, and mounts it again when its process ends. */
export const PageHost = memo(function PageHost({
  connection,
  project,
  path,
  errorColorName,
}: PageHostProps): ReactNode {
  const { t } = useLingui();
  const { PageView } = useServices();
  const { setPageView, receiveMessage } = connection;
  const [restartCount, setRestartCount] = useState(0);
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const emptyFunctionLabel = t`Type a command, like fill`;

  usePageAppearance(connection, errorColorName);
  useEffect(() => {
    const labels = { textArea: getFileTitle(path), emptyFunction: emptyFunctionLabel };
    connection.configurePage({ isReadOnly, labels });
  }, [connection, isReadOnly, path, emptyFunctionLabel]);

  function restartPage(): void {
    connection.detachPage();
    setRestartCount(restartCount + 1);
  }

  return (
    <PageView
      key={`${project.id}/${restartCount}`}
      ref={setPageView}
      htmlAsset={editorPageAsset}
      accessibilityLabel={t`Code`}
      onMessage={receiveMessage}
      onTerminate={restartPage}
    />
  );
});

function usePageAppearance(connection: PageConnection, errorColorName: ColorName): void {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [preferredFontSize] = usePreference('editorFontSize');
  const [hasSoftWrap] = usePreference('softWrap');
  const fontSize = preferredFontSize * Math.min(fontScale, MAX_FONT_SCALE);

  useEffect(() => {
    const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
    const pageColors = { ...colors, error: colors[errorColorName] };
    connection.configurePage({ appearance: { colors: pageColors, fontSize, lineHeight, hasSoftWrap } });
  }, [connection, colors, errorColorName, fontSize, hasSoftWrap]);
}
