import { formatCount } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useFleet } from '@/stores/fleet';
import { Banner, Button, spacing } from '@/ui';

import { SECTIONS, useSections } from './sections';

const [FLEET] = SECTIONS.filter(({ href }) => href === '/fleet');

/** Stands above the other screens, since someone who is planning would not look in Fleet. */
export function LostEditsBanner(): ReactElement | null {
  const count = useFleet(({ notices }) => notices.length);
  const { active, open } = useSections();
  if (count === 0 || active === FLEET) return null;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
      <Banner tone="warning" title={`The fleet did not keep ${formatCount(count, 'edit')} of yours`}>
        <Button variant="secondary" label="Review" onPress={() => open(FLEET)} />
      </Banner>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
