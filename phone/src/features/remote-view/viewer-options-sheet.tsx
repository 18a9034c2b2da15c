import { mdiChartLine, mdiVolumeHigh } from '@mdi/js';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStores } from '../../ui/app-context';
import { Button, ButtonRow } from '../../ui/button';
import { CardGroup } from '../../ui/card';
import { ChoiceGroup } from '../../ui/choice-group';
import { Sheet } from '../../ui/overlay';
import { SwitchRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import type { QualityChoice } from './remote-view-store';

const QUALITY_CHOICES: { value: QualityChoice; label: string }[] = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
  { value: 'auto', label: 'Auto' },
];

export const ViewerOptionsSheet = observer(function ViewerOptionsSheet({
  onDismiss,
}: {
  onDismiss(): void;
}): ReactNode {
  const { remoteView } = useStores();
  const { status } = remoteView;
  const isAudioMissing = remoteView.audioOn && status?.isAudioAvailable === false;
  return (
    <Sheet title="View options" onDismiss={onDismiss}>
      <Section
        title="Quality"
        trailing={remoteView.quality === 'auto' && <Text color="onSurfaceVariant">Now {remoteView.activeQuality}</Text>}
      >
        <ChoiceGroup
          label="Quality"
          choices={QUALITY_CHOICES}
          value={remoteView.quality}
          onChange={(quality) => remoteView.setQuality(quality)}
        />
      </Section>
      {status !== null && status.monitors.length > 1 && (
        <Section title="Monitor">
          <ChoiceGroup
            label="Monitor"
            choices={status.monitors.map(({ id, name, widthPx, heightPx }) => ({
              value: id,
              label: `${name}\n${widthPx} × ${heightPx}`,
            }))}
            value={status.monitorId}
            onChange={(monitorId) => remoteView.selectMonitor(monitorId)}
          />
        </Section>
      )}
      <CardGroup>
        <SwitchRow
          icon={mdiVolumeHigh}
          title="PC sound"
          description={isAudioMissing ? 'The PC can’t share sound. Check its output device.' : 'Play it on this phone'}
          isOn={remoteView.audioOn}
          onChange={(isOn) => remoteView.setAudioOn(isOn)}
        />
        <SwitchRow
          icon={mdiChartLine}
          title="Statistics"
          description="Latency, frame rate, bitrate and loss"
          isOn={remoteView.isStatisticsVisible}
          onChange={(isOn) => remoteView.setStatisticsVisible(isOn)}
        />
      </CardGroup>
      <ButtonRow>
        <Button variant="tonal" label="Done" onPress={onDismiss} />
      </ButtonRow>
    </Sheet>
  );
});
