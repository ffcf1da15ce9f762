import { useLingui } from '@lingui/react/macro';
import FileCode from 'lucide-react-native/icons/file-code';
import Files from 'lucide-react-native/icons/files';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../navigation/routes';
import { IconButton, Screen, ScreenHeader, SearchSheet } from '../../ui';
import { ProjectLoader } from '../storage';
import { PreviewPanel } from './PreviewPanel';

export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactNode {
  const { projectId, entryFunction, tickCount } = route.params;
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <ProjectLoader projectId={projectId}>
      {(project) => (
        <Screen>
          <ScreenHeader title={t`Preview`} subtitle={entryFunction} onBack={navigation.goBack}>
            <IconButton icon={Files} label={t`Choose a function`} onPress={() => setIsPickerOpen(true)} />
          </ScreenHeader>
          <PreviewPanel
            project={project}
            entryFunction={entryFunction}
            initialTickCount={tickCount}
            bottomInset={bottom}
            onOpenLine={({ path, line }) => navigation.popTo('Editor', { projectId, path, line })}
            style={styles.panel}
          />
          <SearchSheet
            isOpen={isPickerOpen}
            title={t`Choose a function`}
            names={[...project.source.functions.keys()]}
            getRowProps={(name) => ({ icon: FileCode, isSelected: name === entryFunction })}
            onSelect={(name) => navigation.setParams({ entryFunction: name, tickCount: undefined })}
            onClose={() => setIsPickerOpen(false)}
          />
        </Screen>
      )}
    </ProjectLoader>
  );
}

const styles = StyleSheet.create({
  panel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
