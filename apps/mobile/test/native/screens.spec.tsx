import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, TextInput } from 'react-native';

import { pressButton, renderApp } from './support/renderApp';

test('a calendar block opens its booking', async () => {
  await renderApp();
  await pressButton(/佐藤 花/);
  expect(await screen.findByText('Reference')).toBeOnTheScreen();
});

test('a half-width query is highlighted in the reading', async () => {
  await renderApp(() => '/clients');
  fireEvent.changeText(await screen.findByLabelText('Search clients'), 'ｻﾄｳ');
  expect(await screen.findByTestId('matched')).toHaveTextContent('サトウ');
});

test('singular forms work without Intl.PluralRules', async () => {
  await renderApp(() => '/clients');
  expect(await screen.findByText('1 client')).toBeOnTheScreen();
});

test('typing never passes text or a length limit back to an input', async () => {
  await renderApp(() => '/client/edit');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'さと');
  const inputs = screen
    .UNSAFE_getAllByType(TextInput)
    .map(({ props }) => [props.value, props.maxLength, props.defaultValue]);
  expect(inputs).toEqual(Array(4).fill([undefined, undefined, '']));
});

test('a saved memo reaches the backend', async () => {
  const { salon } = await renderApp(
    ({ client }) => `/client/edit?id=${client.id}`,
  );
  fireEvent.changeText(await screen.findByLabelText('Memo'), 'HEMA');
  await pressButton('Save');
  await waitFor(() =>
    expect(salon.pull(null).clients).toMatchObject([{ memo: 'HEMA' }]),
  );
});

test('the phone number opens the dialer', async () => {
  await renderApp(({ client }) => `/client/${client.id}`);
  await pressButton('Call 090-0123-5678', 'link');
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith('tel:09001235678'),
  );
});
