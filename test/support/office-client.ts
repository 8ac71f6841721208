import type { Credentials } from '../../app/src/core/session/sign-in';

/** Signs in to the office over HTTP, keeping cookies and the CSRF token as a browser would. */
export async function createOfficeClient({ serverUrl, email, password }: Credentials) {
  const cookies = new Map<string, string>();
  let csrfToken = '';

  /** Follows redirects, and returns the last page. */
  async function request(
    path: string,
    body?: URLSearchParams | FormData,
  ): Promise<{ status: number; path: string; html: string }> {
    const headers = { cookie: [...cookies.values()].join('; ') };
    const response = await fetch(serverUrl + path, {
      method: body ? 'POST' : 'GET',
      headers,
      body,
      redirect: 'manual',
    });
    for (const header of response.headers.getSetCookie()) cookies.set(header.split('=')[0], header.split(';')[0]);
    const html = await response.text();
    csrfToken = /name="_csrf" value="([^"]+)"/.exec(html)?.[1] ?? csrfToken;
    const location = response.headers.get('location');
    return location ? request(location) : { status: response.status, path, html };
  }

  const submitForm = (path: string, fields = {}) => request(path, new URLSearchParams({ _csrf: csrfToken, ...fields }));

  function uploadFile(path: string, ...files: File[]) {
    const form = new FormData();
    for (const file of files) form.append('file', file);
    return request(`${path}?_csrf=${encodeURIComponent(csrfToken)}`, form);
  }

  await request('/office/sign-in');
  const landingPage = await submitForm('/office/sign-in', { email, password });
  return {
    landingPage,
    getPage: (path: string) => request(path),
    getCsrfToken: () => csrfToken,
    submitForm,
    uploadFile,
  };
}
