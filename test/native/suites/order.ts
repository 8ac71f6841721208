import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native/pure';
import { CameraView } from 'expo-camera';
import { Linking, Modal, Platform } from 'react-native';
import { fakeCameraModule } from '../support/fake-camera-module';
import { fakeDatePickerModule } from '../support/fake-date-picker-module';
import { setNetworkType } from '../support/fake-network-module';
import { chooseCustomer, fillField, launchApp, openLink, pressButton, resetPhone, signInAs } from '../support/phone';
import { callServer } from '../support/test-server';

afterEach(resetPhone);

async function startAsAgent() {
  await signInAs('agent');
  await chooseCustomer(/Rossi Srl/);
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

describe('Add before a customer is chosen', () => {
  beforeEach(() => signInAs('agent'));

  test("adds an item that only the customer's list prices", async () => {
    await pressButton('Gasket');
    await fillField('Quantity', '4');
    await pressButton('Add to order');
    await pressButton(/Rossi Srl/);

    expect(await screen.findByText('4 × €1.50')).toBeTruthy();
  });

  test("asks for a missing price inside the customer picker's modal", async () => {
    await pressButton('Add: Custom pump');
    await pressButton(/Rossi Srl/);
    await screen.findByLabelText('Unit price');

    const [outerModal] = screen.UNSAFE_getAllByType(Modal);
    expect(within(outerModal).getAllByLabelText(/^(Search customers|Unit price)$/)).toHaveLength(2);
  });
});

test('a barcode seen by the camera adds its item', async () => {
  await startAsAgent();
  openLink('agentcatalog://app/fast-entry');

  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  fireEvent(camera, 'barcodeScanned', { type: 'ean13', data: '8001234567897' });

  expect(await screen.findByRole('button', { name: /1 line · €8\.00/ })).toBeTruthy();
});

test('a denied camera permission leads to the system settings', async () => {
  await startAsAgent();
  fakeCameraModule.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  openLink('agentcatalog://app/fast-entry');

  await pressButton('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
