import {
  mdiArrowDown,
  mdiArrowUp,
  mdiFileDocumentOutline,
  mdiFileOutline,
  mdiFolderZipOutline,
  mdiImageOutline,
  mdiLinkVariant,
  mdiMovieOpenOutline,
  mdiMusicNoteOutline,
  mdiTextLong,
} from '@mdi/js';
import { RADII, type Tone } from '@pc-mouse-control/presentation/tokens';
import type { TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconBadge } from '../../ui/icon';
import { useColors } from '../../ui/theme';

const FILE_ICONS: [RegExp, string][] = [
  [/\.(jpe?g|png|gif|webp|heic|avif|bmp|svg|dng)$/i, mdiImageOutline],
  [/\.(mp4|mkv|mov|webm|avi|3gp)$/i, mdiMovieOpenOutline],
  [/\.(mp3|m4a|flac|wav|ogg|opus|aac)$/i, mdiMusicNoteOutline],
  [/\.(zip|7z|rar|tar|gz)$/i, mdiFolderZipOutline],
  [/\.(pdf|docx?|xlsx?|pptx?|od[tsp]|txt|md|csv)$/i, mdiFileDocumentOutline],
];

const STATE_TONES: Record<TransferRow['state'], Tone> = {
  queued: 'neutral',
  running: 'primary',
  done: 'primary',
  failed: 'error',
  cancelled: 'neutral',
};

function getIconPath({ kind, name, linkUrl }: TransferRow): string {
  if (kind === 'text') return linkUrl === null ? mdiTextLong : mdiLinkVariant;
  return FILE_ICONS.find(([pattern]) => pattern.test(name))?.[1] ?? mdiFileOutline;
}

/** The kind of content, with an arrow for the direction. */
export function TransferIcon({ row }: { row: TransferRow }): ReactNode {
  const colors = useColors();
  const backgroundColor = colors[row.state === 'done' ? 'success' : 'onSurfaceVariant'];
  return (
    <View>
      <IconBadge path={getIconPath(row)} tone={STATE_TONES[row.state]} />
      <View style={[styles.direction, { backgroundColor, borderColor: colors.surfaceContainer }]}>
        <Icon path={row.direction === 'send' ? mdiArrowUp : mdiArrowDown} size={12} color="surface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  direction: { position: 'absolute', right: -6, bottom: -6, padding: 2, borderWidth: 2, borderRadius: RADII.full },
});
