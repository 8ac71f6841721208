import { deleteCustomer, submitCustomer } from './customers';
import { setPin } from './map';
import { submitOrder, takeBackOrder } from './orders';
import { saveTour } from './tours';

/** The calls that go through a device's outbox. Each is safe to repeat, and its body and reply carry the same `id`. */
export const uploads = {
  order: submitOrder,
  takeBack: takeBackOrder,
  newCustomer: submitCustomer,
  deleteCustomer,
  pin: setPin,
  tour: saveTour,
};

export type UploadKind = keyof typeof uploads;
