import type { PropsWithChildren, ReactNode } from 'react';
import type { PanelProps } from './panel-sections';
import { useEffect, useReducer, useState } from 'react';
import { Text, TextInput, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { PanelButton } from './panel-button';
import { PanelSections } from './panel-sections';
import { PLACEHOLDER_COLOR, styles } from './styles';

const MIN_WIDE_LAYOUT_WIDTH = 700;
const REFRESH_INTERVAL_MS = 100;

function Panel({ isWide, ...props }: PanelProps & { isWide: boolean }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [, forceRender] = useReducer((count: number) => count + 1, 0);

  // The fakes are plain objects, so the panel polls them.
  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={[isWide ? styles.widePanel : styles.narrowPanel, { paddingTop: initialWindowMetrics?.insets.top }]}>
      <View style={styles.handle}>
        {isWide ? <Text style={styles.text}>Simulator</Text> : <PanelButton label="Simulator" isOn={isExpanded} onPress={setIsExpanded} />}
        {props.simulator.fakes.speech.isListening() && (
          <TextInput
            autoFocus
            aria-label="Simulated speech"
            placeholder="Type what you say, then Enter"
            placeholderTextColor={PLACEHOLDER_COLOR}
            style={[styles.text, styles.input]}
            onSubmitEditing={event => props.simulator.emitTranscript(event.nativeEvent.text)}
          />
        )}
      </View>
      {(isWide || isExpanded) && <PanelSections {...props} />}
    </View>
  );
}

/** Shows the app in a phone-sized frame beside the panel or, in a narrow window, below the panel's handle. */
export function PreviewShell({ children, ...props }: PropsWithChildren<PanelProps>): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
  return (
    <View style={isWide ? styles.wideShell : styles.narrowShell}>
      <View testID={isWide ? 'phone-frame' : undefined} style={isWide ? styles.phoneFrame : styles.fill}>{children}</View>
      <Panel isWide={isWide} {...props} />
    </View>
  );
}
