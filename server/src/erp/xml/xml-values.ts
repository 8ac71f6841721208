import type { Day } from '@aco/domain/days';
import { limits } from '@aco/domain/limits';
import * as f from '@aco/domain/records/fields';
import Big from 'big.js';
import { cellMessages } from '../cells/cell-messages';
import type { Message } from '../import/problems';
import { getText, type XmlElement } from './xml-element';

/** Sets one record aside because of its element `elementName`. The other records of the file are still read. */
export class InvalidValueError extends Error {
  constructor(
    readonly elementName: string,
    readonly reason: Message,
  ) {
    super(`${elementName}: ${reason.en}`);
  }
}

/** Nine whole digits fit every kind of stored decimal. */
const DECIMAL_PATTERN = /^[+-]?0*\d{1,9}(\.\d{1,20})?$/;

export function parseDecimal(text: string, elementName: string): Big {
  if (!text) throw new InvalidValueError(elementName, cellMessages.required);
  if (!DECIMAL_PATTERN.test(text)) throw new InvalidValueError(elementName, cellMessages.notANumber(text));
  return Big(text.replace('+', ''));
}

export const readDecimal = (parent: XmlElement | undefined, name: string): Big =>
  parseDecimal(getText(parent, name), name);

export function readOptionalDecimal(parent: XmlElement | undefined, name: string): Big | null {
  const text = getText(parent, name);
  return text ? parseDecimal(text, name) : null;
}

export function readOptionalCode(parent: XmlElement | undefined, name: string): string {
  const code = getText(parent, name);
  if (code.length > limits.codeLength) throw new InvalidValueError(name, cellMessages.tooLong(limits.codeLength));
  return code;
}

export function readCode(parent: XmlElement | undefined, name: string): string {
  const code = readOptionalCode(parent, name);
  if (!code) throw new InvalidValueError(name, cellMessages.required);
  return code;
}

/** Ignores a time or a time zone after the date. */
export function readDay(parent: XmlElement | undefined, name: string): Day {
  const text = readCode(parent, name);
  const day = /^\d{4}-\d\d-\d\d(?!\d)/.exec(text)?.[0];
  if (!day || !f.day.schema.safeParse(day).success) throw new InvalidValueError(name, cellMessages.notADay(text));
  return day;
}
