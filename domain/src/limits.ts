export const limits = {
  orderLines: 2_000,
  orderQty: 99_999,
  tourStops: 200,
  discountSteps: 8,
  codeLength: 100,
  nameLength: 500,
  noteLength: 4_000,
  signatureLength: 60_000,
  requestBytes: 4 * 1024 * 1024,
  sessionDays: 30,
  /** How long a device keeps what it submitted, to offer it again after the server is restored. */
  keptDays: 90,
  failuresBeforeAttention: 5,
  staleAfterHours: 24,
} as const;
