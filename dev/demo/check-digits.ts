const sumDigits = (digits: string, weighOddIndex: (digit: number) => number) =>
  [...digits].map(Number).reduce((total, digit, index) => total + (index % 2 ? weighOddIndex(digit) : digit), 0);

const appendCheckDigit = (digits: string, checksum: number) => `${digits}${(10 - (checksum % 10)) % 10}`;

/** An EAN-13 in GS1's range for internal use (prefixes 20 to 29), so it is no real product's. */
export function createBarcode(prefix: '20' | '21', serial: number): string {
  const digits = prefix + String(serial).padStart(10, '0');
  return appendCheckDigit(
    digits,
    sumDigits(digits, (digit) => digit * 3),
  );
}

/** A made-up Italian VAT number: a serial from 9,000,000, the Bologna office code 037 and a valid check digit. */
export function createVatNumber(serial: number): string {
  const digits = `${9_000_000 + serial}037`;
  return `IT${appendCheckDigit(
    digits,
    sumDigits(digits, (digit) => (digit > 4 ? digit * 2 - 9 : digit * 2)),
  )}`;
}
