// Installs Expo's globals, TextDecoder among them.
import 'expo';
// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

const latin1Decoder = {
  encoding: 'latin1',
  decode: (bytes: Uint8Array) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''),
};

// jsPDF's PNG reader constructs a latin1 decoder on load, and Expo's TextDecoder throws for any encoding but UTF-8.
globalThis.TextDecoder = new Proxy(TextDecoder, {
  construct: (Utf8Decoder, [label, options]: ConstructorParameters<typeof TextDecoder>) =>
    label === 'latin1' ? latin1Decoder : new Utf8Decoder(label, options),
});
