import type { OrderHeader } from '@aco/domain/records/orders';

/** The header fields of a draft, order or payload, with '' for those that it lacks. */
export const pickHeader = ({
  shipToCode = '',
  deliveryDate = '',
  reference = '',
  notes = '',
  exceptionReason = '',
  signature = '',
}: Partial<OrderHeader>): OrderHeader => ({ shipToCode, deliveryDate, reference, notes, exceptionReason, signature });
