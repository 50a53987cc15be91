import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DateField } from './DateField';
import { NumberField } from './NumberField';

// A device whose decimal mark is a comma: the browser tests cover the point.
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', decimalSeparator: ',' }] }));

const reported = jest.fn();

const Held = ({ field: Field }) => {
  const [value, setValue] = useState(null);
  return <Field label="Field" value={value} onChange={(next, state) => (setValue(next), reported(next, state))} />;
};

const field = () => screen.getByLabelText('Field');

const type = (text) => {
  fireEvent(field(), 'focus');
  fireEvent.changeText(field(), text);
};

test('a number that reads two ways has no value until the user picks one', () => {
  render(<Held field={NumberField} />);
  type('1,234');
  expect(reported).toHaveBeenLastCalledWith(null, 'invalid');
  fireEvent.press(screen.getByRole('button', { name: '1,2340' }));
  expect(reported).toHaveBeenLastCalledWith('1.234', 'value');
  type('1,234');
  fireEvent.press(screen.getByRole('button', { name: '1234' }));
  expect(reported).toHaveBeenLastCalledWith('1234', 'value');
});

test('a refused number stays as typed, with its reason, after the user moves on', () => {
  render(<Held field={NumberField} />);
  type('5');
  type('-5');
  fireEvent(field(), 'blur');
  expect(field()).toHaveDisplayValue('-5');
  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing is ever subtracted/);
});

test('a colleague’s value waits until the field loses focus, and gives way to typing', () => {
  const showing = (value) => <NumberField label="Field" value={value} onChange={reported} />;
  render(showing('100'));
  fireEvent(field(), 'focus');
  screen.rerender(showing('120'));
  expect(field()).toHaveDisplayValue('100');
  fireEvent(field(), 'blur');
  expect(field()).toHaveDisplayValue('120');

  type('๑๓๐');
  screen.rerender(showing('125'));
  screen.rerender(showing('130'));
  fireEvent(field(), 'blur');
  expect(field()).toHaveDisplayValue('๑๓๐');
  screen.rerender(showing('140'));
  expect(field()).toHaveDisplayValue('140');
});

test('a date is refused only once it is finished, and a Buddhist leap day survives', () => {
  render(<Held field={DateField} />);
  type('29/2');
  expect(screen.queryByRole('alert')).toBeNull();
  fireEvent(field(), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent(/day, month and year/);
  type('29/2/2567');
  fireEvent(field(), 'blur');
  expect(reported).toHaveBeenLastCalledWith('2024-02-29', 'value');
  expect(field()).toHaveDisplayValue('29 Feb 2024');
});
