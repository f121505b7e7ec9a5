import type { Job } from '@truckload/core/model';
import type { Advice } from '@truckload/core/planner';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { acceptWarnedPlan } from '@/stores/stacking';
import { Card, confirm, listContent, Sheet, spacing } from '@/ui';

import { AdviceEntry } from './advice-entry';
import type { Offer } from './offer';
import { OfferCard } from './offer-card';

interface Props {
  job: Job;
  advice: readonly Advice[];
  offer: Offer | null;
  onClose: () => void;
}

export function AdviceSheet({ job, advice, offer, onClose }: Props): ReactElement {
  function accept(taken: Offer): void {
    onClose();
    void acceptWarnedPlan(job.id, taken, confirm);
  }
  return (
    <Sheet
      scroll={false}
      title="Advice"
      subtitle="A button changes this job and plans it again."
      onClose={onClose}
    >
      <FlatList
        tabIndex={0}
        data={advice}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={listContent}
        ListHeaderComponent={
          offer && <OfferCard offer={offer} units={job.units} onAccept={() => accept(offer)} />
        }
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <AdviceEntry namesLoads jobId={job.id} advice={item} onApply={onClose} />
          </Card>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
