import { trigger } from 'react-native-haptic-feedback';
import { playHaptic } from './playHaptic';

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s', (kind, expectedType) => {
  playHaptic(kind);

  expect(trigger).toHaveBeenCalledWith(expectedType);
});
