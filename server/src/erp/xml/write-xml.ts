import type { XmlElement } from './xml-element';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
  '\r': '&#13;',
};

/** Characters that XML 1.0 cannot represent, even escaped, become spaces. */
const escapeXml = (text: string) =>
  text
    .replace(/[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu, ' ')
    .replace(/[&<>"'\r]/g, (character) => ENTITIES[character] ?? character);

export function serializeOpeningTag({ name, attributes }: Pick<XmlElement, 'name' | 'attributes'>): string {
  const attributeList = Object.entries(attributes).map(([key, value]) => ` ${key}="${escapeXml(value)}"`);
  return `<${name}${attributeList.join('')}>`;
}

export function serializeElement(element: XmlElement, depth: number): string {
  const indentation = '  '.repeat(depth);
  const children = element.children.map((child) => serializeElement(child, depth + 1)).join('');
  const content = children ? `\n${children}${indentation}` : escapeXml(element.text);
  return `${indentation}${serializeOpeningTag(element)}${content}</${element.name}>\n`;
}
