import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { BrokenFileError } from '../import/problems';
import type { XmlElement } from './xml-element';
import { createXmlParser } from './xml-parser';
import { decodeXml, type XmlSource } from './xml-source';

/** Bounds the memory of one record. An e-invoice has at most 9,999 lines. */
const MAX_RECORD_ELEMENTS = 500_000;

const recordTooLarge = {
  en: 'One document or product has over 500,000 XML elements.',
  it: 'Un documento o prodotto ha più di 500.000 elementi XML.',
};

/** `parent` and `root` have their names and attributes, and no children. */
export interface XmlRecord {
  element: XmlElement;
  parent: XmlElement;
  root: XmlElement;
}

/**
 * Streams the elements below the root that are named in `recordNames`, each with its whole subtree, and discards the
 * rest. `onRoot` may throw, to refuse the file without reading it to its end.
 */
export async function* readXmlRecords(
  source: XmlSource,
  recordNames: readonly string[],
  onRoot?: (root: XmlElement) => void,
): AsyncGenerator<XmlRecord> {
  const openElements: XmlElement[] = [];
  const completeRecords: XmlRecord[] = [];
  let openRecord: XmlRecord | undefined;
  let elementCount = 0;

  const parser = createXmlParser(source.fileName, {
    onOpen(name, attributes) {
      const element: XmlElement = { name, attributes, text: '', children: [] };
      const root = openElements[0];
      const parent = openElements.at(-1);
      openElements.push(element);
      if (!root || !parent) {
        onRoot?.(element);
      } else if (openRecord) {
        parent.children.push(element);
        if ((elementCount += 1) > MAX_RECORD_ELEMENTS) throw new BrokenFileError(source.fileName, recordTooLarge);
      } else if (recordNames.includes(name)) {
        openRecord = { element, parent, root };
        elementCount = 0;
      }
    },
    onClose(_name, text) {
      const element = openElements.pop();
      if (!element || !openRecord) return;
      element.text = text;
      if (element !== openRecord.element) return;
      completeRecords.push(openRecord);
      openRecord = undefined;
    },
  });

  for (const text of decodeXml(source)) {
    parser.write(text);
    yield* completeRecords.splice(0);
    await yieldToEventLoop();
  }
  parser.close();
}
