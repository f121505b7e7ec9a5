import { formatCount } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { dismissSplitCopies, retrySaves, useSaveTroubles } from '@/stores/jobs';
import { Banner, Button, spacing, useUnloadWarning } from '@/ui';

import { exportAsFile } from './job-actions';

/** Stands above every screen for as long as a job is in memory only. */
export function SaveTroubles(): ReactElement | null {
  const { failed, splitCopies } = useSaveTroubles();
  useUnloadWarning(failed.length > 0);
  if (failed.length + splitCopies.length === 0) return null;

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.banners}>
      {failed.length > 0 && (
        <Banner
          tone="danger"
          title={`Not saved: ${failed.length === 1 ? failed[0].name : formatCount(failed.length, 'job')}`}
          message={`${failed[0].error} Your changes last only while the app is open.`}
        >
          <Button
            label="Export"
            accessibilityLabel="Export unsaved work"
            icon="download-outline"
            variant="secondary"
            onPress={() => exportAsFile(failed.map(({ id }) => id))}
          />
          <Button label="Try again" variant="secondary" onPress={retrySaves} />
        </Banner>
      )}
      {splitCopies.length > 0 && (
        <Banner
          tone="warning"
          title="Another tab changed the same job"
          message={`Both versions are kept. Yours is now ${splitCopies.map(({ name }) => name).join(', ')}.`}
        >
          <Button label="OK" variant="secondary" onPress={dismissSplitCopies} />
        </Banner>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
