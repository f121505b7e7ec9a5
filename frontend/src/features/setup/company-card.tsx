import { MAX_LOGO_BYTES, MAX_LOGO_MB, type Company } from '@truckload/core/sync';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { ApiError } from '@/api/api-error';
import { pickFile, type PickedFile } from '@/platform/pick-file';
import { HAS_PHOTOS_APART, pickPhoto } from '@/platform/pick-photo';
import { uploadLogo, useLogo } from '@/stores/logo';
import { Banner, Button, Card, colors, Inline, messageOf, radii, Text, toast } from '@/ui';

interface Props {
  company: Company;
  isAdmin: boolean;
  onRename: () => void;
}

interface Failure {
  message: string;
  /** The file to send again, where sending it again could work. */
  file?: PickedFile;
}

const fromFiles = (): Promise<PickedFile | null> => pickFile(['image'], MAX_LOGO_BYTES);

// A button each, since iOS may drop a picker that opens while a dialog is closing.
const LOGO_SOURCES = HAS_PHOTOS_APART
  ? ([
      { label: 'Logo from Photos', icon: 'image-outline', pick: () => pickPhoto(MAX_LOGO_BYTES) },
      { label: 'Logo from Files', icon: 'folder-outline', pick: fromFiles },
    ] as const)
  : ([{ label: 'Upload logo', icon: 'image-outline', pick: fromFiles }] as const);

export function CompanyCard({ company, isAdmin, onRename }: Props): ReactElement {
  const logo = useLogo();
  const [isUploading, setUploading] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function upload(file: PickedFile | null): Promise<void> {
    if (!file) return;
    setFailure(null);
    setUploading(true);
    try {
      await uploadLogo(file);
      toast('Logo saved');
    } catch (error) {
      const isRefused = error instanceof ApiError && error.kind === 'refused';
      setFailure({ message: messageOf(error), file: isRefused ? undefined : file });
    }
    setUploading(false);
  }

  function chooseLogo(pick: () => Promise<PickedFile | null>): void {
    pick().then(upload, (error: unknown) => setFailure({ message: messageOf(error) }));
  }

  return (
    <Card title="Company">
      {logo.dataUri && (
        <Image
          accessible
          aria-label="Company logo"
          source={{ uri: logo.dataUri }}
          resizeMode="contain"
          style={styles.logo}
        />
      )}
      <Text variant="secondary">
        {company.logoUrl ? '' : 'No logo yet. '}The name and logo head every bill of lading.{' '}
        {isAdmin ? `Use a PNG or JPEG of up to ${MAX_LOGO_MB} MB.` : 'Only the admin can change them.'}
      </Text>
      {company.logoUrl !== logo.logoUrl && !isUploading && (
        <Text variant="secondary" tone="warning">
          The newest logo has not reached this device yet.
        </Text>
      )}
      {failure && (
        <Banner tone="danger" title="The logo was not changed" message={failure.message}>
          {failure.file && (
            <Button variant="secondary" label="Try again" onPress={() => upload(failure.file ?? null)} />
          )}
        </Banner>
      )}
      {isAdmin && (
        <Inline>
          <Button
            grow
            variant="secondary"
            icon="create-outline"
            label="Rename"
            accessibilityLabel="Rename company"
            onPress={onRename}
          />
          {LOGO_SOURCES.map(({ label, icon, pick }) => (
            <Button
              key={label}
              grow
              variant="secondary"
              icon={icon}
              label={label}
              busy={isUploading}
              onPress={() => chooseLogo(pick)}
            />
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // On white, as it is printed: a dark logo would vanish on the card.
  logo: { width: 192, height: 96, borderRadius: radii.row, backgroundColor: colors.text },
});
