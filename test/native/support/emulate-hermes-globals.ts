// Makes Node's globals match a phone's, so that code which relies on a missing one fails here too.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  delete Intl[name];
}
delete Array.prototype.toSorted;
delete Object.groupBy;
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });
