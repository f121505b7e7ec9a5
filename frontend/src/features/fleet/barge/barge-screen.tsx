import { markEstimate } from '@truckload/core/documents';
import { BARGE_KIND_NAMES, formatFeet, formatTons } from '@truckload/core/model';
import { bargeCapacityLb } from '@truckload/core/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import {
  attempt,
  Button,
  Card,
  colors,
  FigureTile,
  FigureTiles,
  Icon,
  Screen,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '@/ui';

import { TAB_ROUTES } from '../fleet-tabs';
import { bargeSize } from '../wording';
import { ProvenanceNotes } from './provenance-notes';
import { RoutedBarge, type BargeViewProps } from './routed-barge';

interface LinkProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

function SheetLink({ icon, title, detail, onPress }: LinkProps): ReactElement {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Icon name={icon} color={colors.accent} />
      <View style={styles.words}>
        <Text variant="rowTitle" tone="accent">
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color={colors.textDim} />
    </Touchable>
  );
}

function BargeDetail({ barge, units }: BargeViewProps): ReactElement {
  const { id, specSheetUrl } = barge;
  return (
    <Screen
      title={barge.name}
      subtitle={`${BARGE_KIND_NAMES[barge.kind]} · ${bargeSize(barge, units)}`}
      back={TAB_ROUTES.broker}
      actions={
        barge.source === 'company' && (
          <Button
            variant="secondary"
            icon="create-outline"
            label="Edit"
            onPress={() => router.push({ pathname: '/barge/[id]/edit', params: { id } })}
          />
        )
      }
    >
      <FigureTiles>
        <FigureTile tone="info" label="Light draft" value={formatFeet(barge.lightDraftFt, units)} />
        <FigureTile tone="info" label="Greatest draft" value={formatFeet(barge.maxDraftFt, units)} />
        <FigureTile tone="accent" label="Carries" value={formatTons(bargeCapacityLb(barge), units)} />
        <FigureTile
          label={markEstimate(barge, 'cargoLengthFt', 'Cargo space')}
          value={bargeSize({ lengthFt: barge.cargoLengthFt, widthFt: barge.cargoWidthFt }, units)}
        />
      </FigureTiles>
      <Card>
        <SheetLink
          icon="document-text-outline"
          title="Spec sheet"
          detail="Every figure, and cargo by draft. Opens with no signal."
          onPress={() => router.push({ pathname: '/barge/[id]/sheet', params: { id } })}
        />
        {specSheetUrl && (
          <SheetLink
            icon="open-outline"
            title="The owner's sheet"
            detail={specSheetUrl}
            // It opens in the browser, never through the API client, so the token stays here.
            onPress={() => attempt("Can't open the link", () => Linking.openURL(specSheetUrl))}
          />
        )}
      </Card>
      <ProvenanceNotes barge={barge} />
    </Screen>
  );
}

export function BargeScreen(): ReactElement {
  return <RoutedBarge view={BargeDetail} />;
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
