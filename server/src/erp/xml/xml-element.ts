import type { XmlAttributes } from './xml-parser';

export interface XmlElement {
  name: string;
  attributes: XmlAttributes;
  text: string;
  children: XmlElement[];
}

/** Follows `path` through the first child with each name. */
export function findElement(element: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
  let current = element;
  for (const name of path) current = current?.children.find((child) => child.name === name);
  return current;
}

export const listChildren = (element: XmlElement | undefined, name: string): XmlElement[] =>
  element?.children.filter((child) => child.name === name) ?? [];

/** Returns the trimmed text at `path`, or '' if there is no such element. */
export const getText = (element: XmlElement | undefined, ...path: string[]): string =>
  findElement(element, ...path)?.text.trim() ?? '';

export function createElement(
  name: string,
  content: string | XmlElement[],
  attributes: XmlAttributes = {},
): XmlElement {
  const isText = typeof content === 'string';
  return { name, attributes, text: isText ? content : '', children: isText ? [] : content };
}
