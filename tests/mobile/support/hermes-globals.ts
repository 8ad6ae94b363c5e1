// Jest runs on Node. Without the APIs that Hermes lacks, a test fails where a phone would.
const UNSUPPORTED_APIS = [
  [Array.prototype, ['toSorted']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat']],
  [Intl, ['Segmenter', 'supportedValuesOf']],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
  [globalThis, ['crypto']],
];

for (const [target, propertyNames] of UNSUPPORTED_APIS) {
  for (const propertyName of propertyNames) Reflect.deleteProperty(target, propertyName);
}
