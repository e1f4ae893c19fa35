import type { PropsWithChildren, ReactNode } from 'react';
import type { ScenarioName } from '../scenarios';
import type { SimulatorApi } from '../simulator-api';
import { ScrollView, Text, View } from 'react-native';
import { SCENARIO_NAMES, TEST_PIN } from '../scenarios';
import { PanelButton } from './panel-button';
import { styles } from './styles';

const ROUND_TRIPS_MS = [30, 200, 600];
const LISTED_NODE_COUNT = 6;
const LISTED_FRAME_COUNT = 14;

export type PanelProps = { simulator: SimulatorApi; onScenario: (name: ScenarioName) => void };

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <>
      <Text style={styles.heading}>{title}</Text>
      <View style={styles.row}>{children}</View>
    </>
  );
}

export function PanelSections({ simulator, onScenario }: PanelProps): ReactNode {
  const { gateway, neighborGateway, link, bluetooth, lifecycle, permissions } = simulator.fakes;
  const motors = [gateway, neighborGateway].flatMap(({ id, motors: runningMotors }) => (
    [...runningMotors].map(([nodeId, { op, direction }]) => `${id} ${nodeId}: ${op} ${direction}`)
  ));

  return (
    <ScrollView contentContainerStyle={styles.sections}>
      <Section title={`Scenario (the PIN is ${TEST_PIN})`}>
        {SCENARIO_NAMES.map(name => <PanelButton key={name} label={name} onPress={() => onScenario(name)} />)}
      </Section>
      <Section title="Phone">
        <PanelButton label="radio" isOn={bluetooth.state === 'on'} onPress={simulator.setBluetoothEnabled} />
        <PanelButton
          label="foreground"
          isOn={lifecycle.getState() === 'active'}
          onPress={isOn => simulator.setAppState(isOn ? 'active' : 'background')}
        />
        {(['bluetooth', 'microphone'] as const).map(name => (
          <PanelButton
            key={name}
            label={`${name} permitted`}
            isOn={permissions.statuses[name] !== 'denied'}
            onPress={isOn => simulator.setPermission(name, isOn)}
          />
        ))}
      </Section>
      <Section title="Link">
        <PanelButton label="reachable" isOn={gateway.isReachable} onPress={simulator.setGatewayReachable} />
        <PanelButton label="responsive" isOn={gateway.isResponsive} onPress={simulator.setGatewayResponsive} />
      </Section>
      <Section title="Round trip">
        {ROUND_TRIPS_MS.map(ms => <PanelButton key={ms} label={`${ms} ms`} isOn={link.roundTripMs === ms} onPress={() => simulator.setRoundTripMs(ms)} />)}
      </Section>
      <Section title="Powered nodes">
        {[...gateway.nodes].slice(0, LISTED_NODE_COUNT).map(([nodeId, isOnline]) => (
          <PanelButton key={nodeId} label={nodeId} isOn={isOnline} onPress={isOn => simulator.setNodeOnline(nodeId, isOn)} />
        ))}
      </Section>
      <Section title="Motors">
        <Text style={styles.text}>{motors.join(', ') || 'all idle'}</Text>
      </Section>
      <Section title="Frames, newest first">
        <Text style={styles.log}>{link.sentFrames.slice(-LISTED_FRAME_COUNT).reverse().map(frame => frame.text).join('\n')}</Text>
      </Section>
    </ScrollView>
  );
}
