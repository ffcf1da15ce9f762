import { useLingui } from '@lingui/react/macro';
import Files from 'lucide-react-native/icons/files';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../navigation/routes';
import { IconButton, Screen, ScreenHeader, Sheet } from '../../ui';
import { ProjectLoader } from '../storage';
import { FunctionPicker } from './controls/FunctionPicker';
import { PreviewPanel } from './PreviewPanel';

export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactNode {
  const { projectId, entryFunction, tickCount } = route.params;
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectFunction(functionName: string): void {
    setIsPickerOpen(false);
    if (functionName !== entryFunction) navigation.setParams({ entryFunction: functionName, tickCount: 0 });
  }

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
          <Sheet
            isOpen={isPickerOpen}
            title={t`Choose a function`}
            layout="fill"
            onClose={() => setIsPickerOpen(false)}
          >
            <FunctionPicker project={project} selectedName={entryFunction} onSelect={selectFunction} />
          </Sheet>
        </Screen>
      )}
    </ProjectLoader>
  );
}

const styles = StyleSheet.create({
  panel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
