// The package's index re-exports types as values, which ES module bundlers reject.
declare module 'react-native-element-dropdown/lib/module/components/Dropdown' {
  export { Dropdown as default } from 'react-native-element-dropdown';
}
