import { deleteCustomer, submitCustomer } from './customers';
import { submitOrder, takeBackOrder } from './orders';

/** The calls that go through a device's outbox. Each is safe to repeat, and its body and reply carry the same `id`. */
export const uploads = {
  order: submitOrder,
  takeBack: takeBackOrder,
  newCustomer: submitCustomer,
  deleteCustomer,
};

export type UploadKind = keyof typeof uploads;
