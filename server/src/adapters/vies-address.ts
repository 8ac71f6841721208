import type { Address } from '@aco/domain/records/customers';

/** `00144 ROMA`, `AT-1100 Wien`, `405 08 GÖTEBORG`, `00-116 WARSZAWA`, `1249-300 LISBOA`, `1011DL AMSTERDAM` */
const POSTCODE_AND_CITY =
  /^(?:[A-Z]{1,2}-)?(\d{3} \d{2}|\d{2}-\d{3}|\d{4}-\d{3}|\d{4}[A-Z]{2}|\d{4,6}) (?:- )?(\p{L}.*)$/u;
const CITY_AND_PROVINCE = /^(.+) ([A-Z]{2})$/;

/** The countries whose address comes on one line. */
const separatorByCountry: Record<string, RegExp> = { GR: / {2,}/, HR: /,/, SI: /,/ };

/** Splits the registry's free-text address. In an unrecognized layout, all of `text` goes into `address`. */
export function parseViesAddress(text: string, country: string): Address {
  const lines = text
    .split(separatorByCountry[country] ?? /\n/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    // Slovak addresses end with the country's name.
    .filter((line) => line !== '' && line !== 'Slovensko');

  const [, postcode, locality] = POSTCODE_AND_CITY.exec(lines.at(-1) ?? '') ?? [];
  if (!postcode || !locality) return { address: lines.join(', '), postcode: '', city: '', province: '', country };

  const italianLocality = country === 'IT' ? CITY_AND_PROVINCE.exec(locality) : null;
  const [, city = locality, province = ''] = italianLocality ?? [];
  const streetLines = lines.slice(0, -1).filter((line) => line.toUpperCase() !== city.toUpperCase());
  return { address: streetLines.join(', '), postcode, city, province, country };
}
