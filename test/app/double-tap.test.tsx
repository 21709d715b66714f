import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from '../../src/components/buttons';

const pressed: string[] = [];
const rowFor = (name: string) => (
  <View>
    <Button key={name} label={name} onPress={() => pressed.push(name)} />
  </View>
);

async function tap(timestamp: number, pageY = 300) {
  const touch = { nativeEvent: { pageX: 200, pageY, timestamp } };
  fireEvent(screen.getByRole('button'), 'pressIn', touch);
  fireEvent.press(screen.getByRole('button'), touch);
  await act(() => new Promise(requestAnimationFrame));
}

test('on a phone, a double tap spares the row that moves under the finger', async () => {
  render(rowFor('Amara'));
  await tap(1_000);
  await tap(1_150);
  screen.rerender(rowFor('Mei'));
  await tap(1_300);
  expect(pressed).toEqual(['Amara', 'Amara']);

  await tap(2_000);
  screen.rerender(rowFor('Jonas'));
  await tap(2_150, 380);
  expect(pressed).toEqual(['Amara', 'Amara', 'Mei', 'Jonas']);
});
