import type { ReactElement } from 'react';

import { Banner, Inline, SourceTile, type IconName } from '@/ui';

import type { Sending } from './use-sending';

interface Props {
  title: string;
  subtitle: string;
  icon: IconName;
  disabled?: boolean;
  sending: Sending;
  send: () => Promise<void>;
}

/** A failure shows under the tile that caused it, where the user is looking. */
export function ExportTile({ sending, send, disabled, ...tile }: Props): ReactElement {
  const { busy, failure, start } = sending;
  return (
    <>
      <Inline>
        <SourceTile
          {...tile}
          busy={busy === tile.title}
          disabled={disabled || busy !== null}
          onPress={() => start(tile.title, send)}
        />
      </Inline>
      {failure?.title === tile.title && (
        <Banner
          tone="danger"
          title="Not shared"
          message={`${failure.reason}\nThe job is unchanged. Tap ${tile.title} to try again.`}
        />
      )}
    </>
  );
}
