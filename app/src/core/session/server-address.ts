function parseHttpUrl(text: string): URL | null {
  const trimmed = text.trim();
  try {
    const url = new URL(trimmed.includes('://') ? trimmed : `https://${trimmed}`);
    // An email address typed in the wrong field would parse as a user name and a host, and send the password there.
    return ['http:', 'https:'].includes(url.protocol) && url.username === '' ? url : null;
  } catch {
    return null;
  }
}

/** The origin of a typed or pasted server address, with HTTPS as the default scheme. Null if `text` is not one. */
export function parseServerUrl(text: string): string | null {
  return parseHttpUrl(text)?.origin ?? null;
}

export interface PasswordLink {
  serverUrl: string;
  token: string;
}

/** Null if `text` is not an invitation or reset link. */
export function parsePasswordLink(text: string): PasswordLink | null {
  const url = parseHttpUrl(text);
  const token = url?.searchParams.get('token');
  return url && token ? { serverUrl: url.origin, token } : null;
}
