import { Trans } from '@lingui/react/macro';
import Cloud from 'lucide-react-native/icons/cloud';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui';
import { useDeletedProjects, useStorageStatus } from '../storage';
import { useCloudConnection } from './useCloudConnection';

/** The ways to projects that the grid does not show. */
export function StorageLinks(): ReactNode {
  const navigation = useRootNavigation();
  const hasDeletedProjects = useDeletedProjects().length > 0;
  const { cloudStatus } = useStorageStatus();
  const connectCloudDrive = useCloudConnection();
  return (
    <View style={styles.links}>
      {cloudStatus === 'needsAccess' && (
        <Button variant="link" icon={Cloud} onPress={connectCloudDrive}>
          <Trans>Choose a cloud folder</Trans>
        </Button>
      )}
      {hasDeletedProjects && (
        <Button variant="link" icon={Trash} onPress={() => navigation.navigate('RecentlyDeleted')}>
          <Trans>Recently deleted</Trans>
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
