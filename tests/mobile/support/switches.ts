import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

// Testing Library's role query does not recognize Android's switch, whose props differ from iOS's.
function getSwitchState(label) {
  const { props } = screen.getByLabelText(label);
  return { isOn: props.on ?? props.value, isEnabled: props.enabled ?? !props.disabled };
}

/** Waits until the switch with `label` is enabled and has the value `isOn`. */
export async function expectSwitchValue(label, isOn) {
  await waitFor(() => expect(getSwitchState(label)).toEqual({ isOn, isEnabled: true }));
}

export async function setSwitch(label, isOn) {
  await expectSwitchValue(label, !isOn);
  await fireEventAsync(screen.getByLabelText(label), 'valueChange', isOn);
}
