import { View } from 'react-native';

import { fireEvent, screen } from '@testing-library/react-native';
import { Contact, getPermissionsAsync } from 'expo-contacts';

import { renderApp } from './support/render-app';

const PHONEBOOK = [
  {
    id: 'a',
    fullName: 'Alborz Trading',
    phones: [{ id: '1', label: 'work', number: '۰۲۱ ۴۴۵۵ ۶۶۷۷' }],
  },
  { id: 'b', fullName: 'Courier', phones: [{ id: '2', label: 'mobile', number: '0912 000 0000' }] },
  { id: 'c', fullName: 'No Number', phones: [] },
  {
    id: 'd',
    company: 'Pars Insurance',
    phones: [{ id: '3', label: 'faxWork', number: '+98 21 8877 6655' }],
  },
];

async function openPicker(permission: object, contacts: object[] = PHONEBOOK) {
  jest.mocked(getPermissionsAsync).mockResolvedValue(permission as never);
  jest.mocked(Contact.getAllDetails).mockResolvedValue(contacts as never);
  const app = renderApp('/compose');
  fireEvent.press(await screen.findByRole('button', { name: 'Choose from contacts' }));
  return app;
}

test('check 9: with the permission denied, a notice shows and manual entry still works', async () => {
  await openPicker({ status: 'denied' });
  expect(await screen.findByText(/Contacts permission is turned off/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Type a number' }));
  fireEvent.changeText(screen.getByLabelText('Fax number'), '02188776655');
  fireEvent(screen.getByLabelText('Fax number'), 'submitEditing');

  expect(await screen.findByRole('button', { name: 'Remove 021 8877 6655' })).toBeOnTheScreen();
});

test('fax-labelled numbers are listed first', async () => {
  await openPicker({ status: 'granted' });
  expect((await screen.findAllByRole('checkbox'))[0]).toHaveTextContent(/Pars Insurance/);
});

test('several picked contacts become recipients', async () => {
  await openPicker({ status: 'granted' });
  fireEvent.press(await screen.findByRole('checkbox', { name: /Pars Insurance/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /Alborz Trading/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Add 2 recipients' }));

  expect(await screen.findByRole('button', { name: /^Remove Pars Insurance/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Remove Alborz Trading/ })).toBeOnTheScreen();
});

test('a mobile number says why it cannot be picked', async () => {
  await openPicker({ status: 'granted' });
  expect(await screen.findByText(/A mobile number can’t take a fax/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /Courier/ })).toBeNull();
});

test('limited access offers to choose more contacts', async () => {
  await openPicker({ status: 'granted', accessPrivileges: 'limited' });
  expect(await screen.findByRole('button', { name: 'Choose more' })).toBeOnTheScreen();
});

test('a phonebook of 5,000 contacts mounts only the visible rows', async () => {
  // The preset measures nothing, and a list would mount every row of height zero.
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_parent, onSuccess) => onSuccess(0, 0, 390, 64));
  const contacts = Array.from({ length: 5000 }, (_, index) => ({
    id: String(index),
    fullName: `Office ${index}`,
    phones: [{ id: '1', number: `021 8877 ${String(index).padStart(4, '0')}` }],
  }));
  await openPicker({ status: 'granted' }, contacts);
  expect((await screen.findAllByText(/^Office /)).length).toBeLessThan(40);
});
