import { tryEndForEnd, tryOn, tryTurned } from '@truckload/core/planner';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, colors, Icon, radii, spacing, Text, Touchable, type IconName } from '@/ui';

import { BasePicker } from './base-picker';
import { setHeld, useHeld } from './held';
import { keep } from './keep';
import { PositionSheet } from './position-sheet';
import type { Selection } from './use-arranging';

interface ToolProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function Tool({ icon, label, ...control }: ToolProps): ReactElement {
  return (
    <Touchable {...control} aria-label={label} style={styles.tool}>
      <Icon name={icon} size={18} color={colors.accent} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Why the last change was not kept. Its pile shows in red for as long as this does. */
export function RefusalNote({ grip }: Pick<Selection, 'grip'>): ReactElement | null {
  const refusal = useHeld(grip, 'refused')?.refusal;
  if (!refusal) return null;
  return (
    <View style={styles.note}>
      <Banner tone="danger" message={`Not kept. ${refusal}`} onDismiss={() => setHeld(null)} />
    </View>
  );
}

/** All that can be done to the selected piece on its own load, but dragging it. */
export function PieceTools(props: Selection): ReactElement {
  const { jobId, grip } = props;
  const [sheet, setSheet] = useState<'base' | 'position' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <View style={styles.tools}>
      <Tool icon="refresh" label="Turn" onPress={() => keep(jobId, 'turn', tryTurned(grip))} />
      <Tool
        icon="repeat"
        label="End for end"
        onPress={() => keep(jobId, 'end for end', tryEndForEnd(grip))}
      />
      <Tool
        icon="layers-outline"
        label="Rest on"
        disabled={!grip.rest.length}
        onPress={() => setSheet('base')}
      />
      <Tool icon="keypad-outline" label="Position" onPress={() => setSheet('position')} />
      {sheet === 'position' && <PositionSheet {...props} onClose={close} />}
      {sheet === 'base' && (
        <BasePicker
          {...props}
          onClose={close}
          onChoose={(onTopOf) => {
            close();
            keep(jobId, 'new position', tryOn(grip, onTopOf));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { width: '100%' },
  tools: { flexGrow: 1, flexShrink: 1, flexBasis: 340, flexDirection: 'row', gap: spacing.xs },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  label: { color: colors.text, textAlign: 'center' },
});
