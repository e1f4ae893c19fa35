import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getButton } from './queries';
import { advanceTime, simulateEvent } from './time';

/** Activates a gesture and keeps it active, which `fireGestureHandler` cannot. */
async function activateGesture(testId: string) {
  // The library applies the latest render's gesture configuration from a timer.
  await advanceTime(0);
  const { handlerTag, config } = getByGestureTestId(testId);

  function emitStateChange(oldState: State, state: State) {
    return simulateEvent(() => {
      // A disabled native handler emits nothing.
      if (config.enabled !== false)
        DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state });
    });
  }

  await emitStateChange(State.UNDETERMINED, State.BEGAN);
  await emitStateChange(State.BEGAN, State.ACTIVE);
  return {
    release: () => emitStateChange(State.ACTIVE, State.END),
    /** The finger leaves the pad, or the system takes the touch. */
    cancel: () => emitStateChange(State.ACTIVE, State.CANCELLED),
  };
}

/** Puts a finger on the pad with the accessible name `name`, such as "Corner Sofa, Forward". */
export function holdPad(name: string) {
  return activateGesture(getButton(name).props.testID);
}

/** Puts a finger on emergency stop. Throws if the button is not on screen. */
export function touchEmergencyStop() {
  getButton('Emergency stop');
  return activateGesture('emergency-stop');
}
