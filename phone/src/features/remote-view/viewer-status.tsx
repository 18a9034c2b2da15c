import { mdiLockOutline, mdiMagnifyMinusOutline } from '@mdi/js';
import { RADII, SPACING } from '@pc-mouse-control/presentation/tokens';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../ui/app-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';

export const StatisticsLine = observer(function StatisticsLine(): ReactNode {
  const { stats, isStatisticsVisible } = useStores().remoteView;
  if (!isStatisticsVisible) return null;
  return (
    <View style={styles.statistics}>
      <Text variant="label" isCentered>
        {stats === null
          ? 'Measuring…'
          : `${stats.latencyMs} ms · ${stats.fps} fps · ${stats.kbps.toLocaleString('en-US')} kbps · ${stats.lossPct.toFixed(1)}% loss`}
      </Text>
    </View>
  );
});

export const ZoomBadge = observer(function ZoomBadge(): ReactNode {
  const { viewport } = useStores().remoteView;
  if (!viewport.isZoomed) return null;
  const label = `${viewport.zoom.toFixed(1)}×`;
  return (
    <Button
      variant="tonal"
      icon={mdiMagnifyMinusOutline}
      label={label}
      accessibilityLabel={`Zoom ${label}, reset`}
      onPress={() => viewport.resetZoom()}
      style={styles.zoomBadge}
    />
  );
});

/** Says why the picture is missing or has stopped. */
export const StreamProblem = observer(function StreamProblem(): ReactNode {
  const { problem } = useStores().remoteView;
  if (problem === null) return null;
  const texts = {
    starting: 'Starting the picture…',
    restarting: 'Restarting the picture…',
    screenLocked: 'The PC is locked or shows a security prompt. The picture returns once that is handled on the PC.',
  };
  return (
    <Card isFeatured aria-live="polite" style={styles.problem}>
      {problem === 'screenLocked' ? <Icon path={mdiLockOutline} size={32} color="primary" /> : <Spinner size={32} />}
      <Text isCentered>{texts[problem]}</Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  statistics: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: '#131317D9',
    pointerEvents: 'none',
  },
  zoomBadge: { alignSelf: 'flex-end', paddingHorizontal: SPACING.lg },
  problem: { maxWidth: 320, alignItems: 'center', padding: SPACING.xl },
});
