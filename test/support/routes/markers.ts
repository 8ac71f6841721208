/** `agent` has the customer of `customer`, and `otherAgent` that of `otherCustomer`. */
export const appCallerKinds = ['manager', 'agent', 'otherAgent', 'customer', 'otherCustomer'] as const;
export const callerKinds = ['admin', 'apiKey', ...appCallerKinds] as const;
type AppCallerKind = (typeof appCallerKinds)[number];
export type CallerKind = (typeof callerKinds)[number] | 'anonymous';

/** Ends every seeded text. An HTML response that contains it has not escaped that text. */
export const INJECTED_TAG = '<injected>';

/** A value that occurs in exactly one field of one company. */
interface Marker {
  name: string;
  companyCode: string;
  /** The app users who may see it. The company's office and ERP may see every marker. */
  audience: readonly AppCallerKind[];
  pattern: RegExp;
}

/** Creates unique values for one company. `companyDigit` keeps its numbers apart from the other company's. */
export function createMarkerFactory(companyCode: string, companyDigit: number) {
  const markers: Marker[] = [];

  function createText(name: string, audience: Marker['audience']): string {
    const token = `marker${companyDigit}x${markers.length}x`;
    markers.push({ name, companyCode, audience, pattern: new RegExp(token, 'i') });
    return token + INJECTED_TAG;
  }

  /** `scale` must be the field's full scale, so that the digits equal the scaled integer that a device stores. */
  function createDecimal(name: string, audience: Marker['audience'], scale: number, digitCount = 9): string {
    const digits = `${companyDigit}${String(markers.length).padStart(2, '0')}739517`.slice(0, digitCount);
    markers.push({ name, companyCode, audience, pattern: new RegExp(`(?<![\\w-])${digits}0*(?![\\w-])`) });
    return `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
  }

  return { markers, createText, createDecimal };
}
export type MarkerFactory = ReturnType<typeof createMarkerFactory>;

/** Returns the markers in `text`, whatever the decimal and group separators of its numbers. */
export function findMarkers(markers: Marker[], text: string): Marker[] {
  const normalizedText = text.replace(/(?<=\d)[.,](?=\d)/g, '');
  return markers.filter(({ pattern }) => pattern.test(normalizedText));
}

export function isMarkerPermitted(marker: Marker, { companyCode, kind }: { companyCode: string; kind: CallerKind }) {
  const isAppUser = appCallerKinds.some((appKind) => appKind === kind);
  return marker.companyCode === companyCode && (!isAppUser || marker.audience.some((member) => member === kind));
}

export const listMarkerNames = (markers: Marker[]) => markers.map(({ companyCode, name }) => `${companyCode} ${name}`);
