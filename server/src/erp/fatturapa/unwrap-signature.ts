import { Constructed, fromBER, ObjectIdentifier, OctetString } from 'asn1js';
import { BrokenFileError } from '../import/problems';
import { MAX_XML_BYTES } from '../xml/xml-source';

const SEQUENCE_TAG = 0x30;
const SIGNED_DATA_OID = '1.2.840.113549.1.7.2';
/** A second signer may wrap the first one's envelope. */
const MAX_ENVELOPE_COUNT = 4;

// Signers split the content into chunks of 1,000 bytes or more, and each chunk is a node.
const berOptions = { maxContentLength: MAX_XML_BYTES, maxNodes: 250_000, parseEmbedded: false, copyInput: false };

const listNodes = (node: unknown): unknown[] => (node instanceof Constructed ? node.valueBlock.value : []);

function listChunks(node: unknown): Uint8Array[] {
  if (!(node instanceof OctetString)) return [];
  return node.idBlock.isConstructed ? node.valueBlock.value.flatMap(listChunks) : [node.valueBlock.valueHexView];
}

/** Returns `eContent` of a CMS SignedData (RFC 5652), or null if `envelope` is malformed or its signature detached. */
function readSignedContent(envelope: Buffer): Buffer | null {
  try {
    const { offset, result } = fromBER(envelope, berOptions);
    const [contentType, content] = listNodes(result);
    if (offset < 0 || !(contentType instanceof ObjectIdentifier) || contentType.getValue() !== SIGNED_DATA_OID)
      return null;
    const [signedData] = listNodes(content);
    const [, , contentInfo] = listNodes(signedData);
    const [, signedContent] = listNodes(contentInfo);
    const chunks = listNodes(signedContent).flatMap(listChunks);
    return chunks.length > 0 ? Buffer.concat(chunks) : null;
  } catch {
    // asn1js throws for some malformed values, such as a time.
    return null;
  }
}

const decodeBase64 = (bytes: Buffer) =>
  Buffer.from(bytes.toString('latin1').replace(/-----[A-Z0-9 ]+-----/g, ''), 'base64');

/** Returns the content of a `.p7m` file in DER, BER or base64. The signature is not verified. */
export function unwrapSignature(fileName: string, bytes: Buffer): Buffer {
  let content: Buffer | null = bytes[0] === SEQUENCE_TAG ? bytes : decodeBase64(bytes);
  for (let envelopeCount = 0; content && envelopeCount < MAX_ENVELOPE_COUNT; envelopeCount += 1) {
    content = readSignedContent(content);
    if (content && content[0] !== SEQUENCE_TAG) return content;
  }
  throw new BrokenFileError(fileName, {
    en: 'The signed file is cut off or damaged, or holds only a signature.',
    it: 'Il file firmato è troncato o danneggiato, oppure contiene solo la firma.',
  });
}
