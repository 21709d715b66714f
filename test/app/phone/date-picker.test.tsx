import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { DateTimePicker } from '../../../src/device/phone/DateTimePicker';

jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });

test.each([
  ['', '2027-03-01'],
  ['2027-02-10', '2027-03-01'],
  ['2027-03-15', '2027-03-15'],
  ['2027-05-20', '2027-03-31'],
])('on iOS, Done on a March calendar opened at "%s" gives %s', (value, day) => {
  const onChange = jest.fn();
  render(
    <DateTimePicker
      mode="date"
      value={value}
      minimum="2027-03-01"
      maximum="2027-03-31"
      label="Until"
      confirmLabel="Done"
      cancelLabel="Cancel"
      language="en"
      colorScheme="light"
      onChange={onChange}
    >
      <View />
    </DateTimePicker>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Until' }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith(day);
});
