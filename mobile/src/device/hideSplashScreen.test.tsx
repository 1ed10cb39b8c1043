import BootSplash from 'react-native-bootsplash';
import { hideSplashScreen } from './hideSplashScreen';

test('fades the splash screen out', () => {
  hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
