import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DateField } from './date-field';
import { createDateInput, readDateInput } from './date-input';
import { TextField } from './text-field';

function DateForm(props) {
  const [value, setValue] = useState(createDateInput(null, 'en'));
  return <DateField label="Date" value={value} onChange={setValue} {...props} />;
}

const typeDate = (text) => fireEvent.changeText(screen.getByLabelText('Date'), text);

test('shows the reading of a date, and applies the chosen precision', () => {
  render(<DateForm />);
  typeDate('jun. 1968');
  expect(screen.getByText('June 1968')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();

  fireEvent.press(screen.getByRole('radio', { name: 'Decade' }));
  expect(screen.getByText('1960s')).toBeOnTheScreen();
});

test.each([
  ['30 February 1941', /isn't on the calendar/],
  ['3/4/41', /all four digits/],
  ['1492', /1500 or later/],
  ['3 March', /Add the year/],
  ['', /Enter a date/],
])('names the problem of the date "%s" on submit, and not while it is typed', (text, expected) => {
  render(<DateForm isRequired />);
  typeDate(text);
  expect(screen.queryByText(expected)).not.toBeOnTheScreen();
  screen.rerender(<DateForm isRequired isSubmitted />);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('never invents a day for a date that has none', () => {
  expect(readDateInput({ text: '1968', precision: 'day' }, 'en')).toEqual({
    problem: 'imprecise',
    date: null,
    datePrecision: null,
  });
});

test.each(['en-US', 'en-GB', 'es-MX'])('a saved date reads back unchanged in %s', (locale) => {
  const dateByPrecision = {
    day: '1941-03-04',
    month: '1968-06-01',
    year: '1970-01-01',
    decade: '1900-01-01',
  };
  for (const [datePrecision, date] of Object.entries(dateByPrecision)) {
    const actual = readDateInput(createDateInput({ date, datePrecision }, locale), locale);
    expect(actual).toEqual({ problem: null, date, datePrecision });
  }
});

test('counts code points, and flags long text without cutting it', () => {
  render(
    <TextField label="Name" value={'𠮷'.repeat(12)} onChangeText={jest.fn()} maxLength={10} />,
  );
  expect(screen.getByText('12 of 10')).toBeOnTheScreen();
  expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
});
