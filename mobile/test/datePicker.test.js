import { render, screen } from '@testing-library/react-native';
import DatePicker from '../src/device/DatePicker.js';

jest.mock('react-native-date-picker', () => 'NativeDatePicker');

const LIMITS = { min: '2027-03-10T12:00', max: '2027-03-20T12:00' };

test.each([
  ['2027-03-14T02:30', '2027-03-14T02:30'],
  ['2027-03-01T09:00', LIMITS.min],
  ['2027-04-01T09:00', LIMITS.max],
])('a picker opened on %s and confirmed untouched gives %s', (value, expected) => {
  const onConfirm = jest.fn();
  render(
    <DatePicker mode="datetime" value={value} labels={{}} onConfirm={onConfirm} {...LIMITS} />,
  );
  const picker = screen.root.props;
  picker.onConfirm(picker.date);
  expect(onConfirm).toHaveBeenCalledWith(expected);
});
