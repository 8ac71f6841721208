import { SaxesParser } from 'saxes';
import { BrokenFileError } from '../import/problems';

const MAX_DEPTH = 64;
/** saxes buffers everything between two tags. This leaves room for an embedded PDF. */
const MAX_BUFFERED_LENGTH = 32 * 1024 ** 2;

export type XmlAttributes = Record<string, string>;

/** Element names come without their namespace prefix. */
export interface XmlHandlers {
  onOpen?: (name: string, attributes: XmlAttributes) => void;
  /** `text` is what the element contains after its last child. */
  onClose?: (name: string, text: string) => void;
}

interface XmlParser {
  write: (text: string) => void;
  close: () => void;
}

const messages = {
  doctype: { en: 'The XML has a DTD, which is not allowed.', it: 'L’XML contiene una DTD, che non è ammessa.' },
  tooDeep: {
    en: `The XML is nested over ${MAX_DEPTH} levels deep.`,
    it: `L’XML ha più di ${MAX_DEPTH} livelli annidati.`,
  },
  valueTooLong: {
    en: 'The XML has a single value of over 32 MB.',
    it: 'L’XML contiene un singolo valore di oltre 32 MB.',
  },
  truncated: { en: 'The XML is empty or cut off.', it: 'L’XML è vuoto o troncato.' },
  malformed: (line: number, column: number) => ({
    en: `The XML is damaged at line ${line}, column ${column}.`,
    it: `L’XML è danneggiato alla riga ${line}, colonna ${column}.`,
  }),
};

const removePrefix = (name: string) => name.slice(name.indexOf(':') + 1);

/** Creates a push parser that throws a `BrokenFileError` for `fileName` at the first fault. */
export function createXmlParser(fileName: string, handlers: XmlHandlers): XmlParser {
  const parser = new SaxesParser();
  let depth = 0;
  let text = '';
  let bufferedLength = 0;
  let isClosing = false;
  parser.on('error', () => {
    throw new BrokenFileError(
      fileName,
      isClosing ? messages.truncated : messages.malformed(parser.line, parser.column),
    );
  });
  parser.on('doctype', () => {
    throw new BrokenFileError(fileName, messages.doctype);
  });
  parser.on('text', (content) => (text += content));
  parser.on('cdata', (content) => (text += content));
  parser.on('opentag', ({ name, attributes }) => {
    if ((depth += 1) > MAX_DEPTH) throw new BrokenFileError(fileName, messages.tooDeep);
    text = '';
    handlers.onOpen?.(removePrefix(name), attributes);
  });
  parser.on('closetag', ({ name }) => {
    depth -= 1;
    bufferedLength = 0;
    handlers.onClose?.(removePrefix(name), text);
    text = '';
  });
  return {
    write(chunk) {
      bufferedLength += chunk.length;
      if (bufferedLength > MAX_BUFFERED_LENGTH) throw new BrokenFileError(fileName, messages.valueTooLong);
      parser.write(chunk);
    },
    close() {
      isClosing = true;
      parser.close();
    },
  };
}
