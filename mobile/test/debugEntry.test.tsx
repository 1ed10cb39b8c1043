import { getAuth } from 'firebase/auth';
import { NativeModules } from 'react-native';
import { getEmulatorAddress } from '../../dev/device/getEmulatorAddress';
import { ENTRY_TIMEOUT_MS, loadEntry } from './loadEntry';

jest.setTimeout(ENTRY_TIMEOUT_MS);

function mockScriptUrl(scriptURL) {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
}

test("connects to the Auth emulator on Metro's host", () => {
  process.env.TIDELANE_PORT_BASE = '';
  mockScriptUrl('http://localhost:8081/dev/device/index.bundle');

  loadEntry('../../dev/device/index');

  expect(getAuth().emulatorConfig).toMatchObject({ host: 'localhost', port: 7301 });
});

test.each(['10.0.2.2', '192.168.1.20'])('takes the emulator host %s from the script URL', host => {
  mockScriptUrl(`http://${host}:8081/dev/device/index.bundle`);

  expect(getEmulatorAddress().host).toBe(host);
});

test('throws when the bundle did not come from Metro', () => {
  mockScriptUrl('file:///Tidelane.app/main.jsbundle');

  expect(getEmulatorAddress).toThrow('start Metro');
});
