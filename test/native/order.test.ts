import { fillField, launchApp, openLink, pressButton, renderRootComponent, resetPhone, signIn } from './support/phone';
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { fakeCameraModule } from './support/fake-camera-module';
import { fakeDatePickerModule } from './support/fake-date-picker-module';
import { setNetworkType } from './support/fake-network-module';
import { useTestServer } from './support/test-server';

const callServer = useTestServer();

afterEach(resetPhone);

async function startAsAgent() {
  launchApp();
  await signIn(await callServer('createUser', 'agent'));
  await pressButton(/Choose a customer/);
  await pressButton(/Rossi Srl/);
}

async function pickDate(label: string, date: Date) {
  if (Platform.OS === 'android') {
    fakeDatePickerModule.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: date.getTime() });
    return pressButton(label);
  }
  await pressButton(label);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await pressButton('Done');
}

test('the entry point shows the sign-in form with the server address', async () => {
  jest.requireActual('../../app/main');
  renderRootComponent();

  expect(await screen.findByLabelText('Server address')).toBeTruthy();
});

test('an order taken offline survives a restart and reaches the ERP', async () => {
  await startAsAgent();
  setNetworkType('NONE');
  await pressButton('Add: Ball valve');
  await pressButton('Increase: Ball valve');
  await pressButton('Increase: Ball valve');
  await pressButton(/1 line · €24\.00/);
  await fillField('Notes', 'Ring twice');
  await pickDate('Delivery date', new Date(2099, 2, 1, 0, 30));
  await pressButton('Submit order');
  await screen.findByText('Queued');

  launchApp();
  fireEvent.press(await screen.findByRole('tab', { name: /^Orders/ }));
  await screen.findByRole('button', { name: /1 waiting/ });
  setNetworkType('CELLULAR');
  await screen.findByRole('button', { name: 'Account: Synced' });

  expect(await callServer('receiveOrders')).toMatchObject([
    {
      customer_erp_code: 'C0042',
      notes: 'Ring twice',
      delivery_date: '2099-03-01',
      lines: [{ item_code: 'VT-120', qty: 3, unit_price: '8.00' }],
    },
  ]);
});

test('a barcode seen by the camera adds its item', async () => {
  await startAsAgent();
  openLink('agentcatalog://app/fast-entry');

  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  fireEvent(camera, 'barcodeScanned', { type: 'ean13', data: '8001234567897' });

  expect(await screen.findByRole('button', { name: /1 line · €8\.00/ })).toBeTruthy();
});

test('a denied camera permission is explained', async () => {
  await startAsAgent();
  fakeCameraModule.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  openLink('agentcatalog://app/fast-entry');

  expect(await screen.findByText('The camera is not allowed')).toBeTruthy();
});
