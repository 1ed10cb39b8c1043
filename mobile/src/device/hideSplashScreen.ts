import BootSplash from 'react-native-bootsplash';

export function hideSplashScreen(): void {
  void BootSplash.hide({ fade: true });
}
