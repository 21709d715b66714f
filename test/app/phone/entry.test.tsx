import './native-modules';
import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';

// The entry starts timers that last as long as the app.
jest.useFakeTimers();
axios.defaults.adapter = () => Promise.reject(new Error('No network'));
const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');

test('the phone entry opens on Sign in, and probes only its own server', async () => {
  const [, provide] = register.mock.calls.find(
    ([name]) => name === 'Anteroom',
  )!;
  const PhoneApp = provide();
  render(<PhoneApp />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeTruthy();
  expect(BootSplash.hide).toHaveBeenCalled();
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://visitors.example/health',
      useNativeReachability: false,
    }),
  );
});
