import type { IssuedCode } from '@truckload/core/sync';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Platform, Share, StyleSheet } from 'react-native';

import { copyToClipboard } from '@/platform/clipboard';
import { attempt, Button, Card, Sheet, Text } from '@/ui';

import type { SheetProps } from './form-sheet';

export function formatExpiry(expiresAt: string): string {
  return dayjs(expiresAt).format('MMM D, h:mm A');
}

export function CodeSheet({ issued, onClose }: SheetProps & { issued: IssuedCode }): ReactElement {
  const { code, email, kind } = issued;
  const [wasCopied, setCopied] = useState<boolean | null>(null);
  const steps = `Open Truckload, choose "Join with a code", and enter ${email}, the code and a new password. It works once, until ${formatExpiry(issued.expiresAt)}.`;
  const share = (): Promise<unknown> => Share.share({ message: `Your Truckload code is ${code}\n${steps}` });
  return (
    <Sheet
      title={kind === 'reset' ? 'Password reset code' : 'Invitation code'}
      subtitle={`For ${email}`}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            icon={wasCopied ? 'checkmark' : 'copy-outline'}
            label={wasCopied ? 'Copied' : 'Copy'}
            onPress={async () => setCopied(await copyToClipboard(code))}
          />
          {Platform.OS !== 'web' && (
            <Button
              grow
              variant="secondary"
              icon="share-outline"
              label="Share"
              onPress={() => attempt("Can't share the code", share)}
            />
          )}
        </>
      }
    >
      <Card tone="accent">
        <Text selectable variant="hero" tone="accent" style={styles.code}>
          {code}
        </Text>
      </Card>
      {wasCopied === false && (
        <Text role="alert" tone="danger">
          The clipboard can&apos;t be used here. Select the code and copy it by hand.
        </Text>
      )}
      <Text variant="strong">This code is shown only once.</Text>
      <Text>Pass it on with these steps. {steps}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: 1.5 },
});
