import type { SendFile } from '../src/api/Transport';

/** Uploads a blob: or data: URI, in a browser or in Node. */
export const sendBlob: SendFile = async ({ uri, url, headers, signal }) => {
  const body = new FormData();
  body.append('file', await (await fetch(uri)).blob(), 'photo.jpg');
  const response = await fetch(url, { method: 'POST', headers, body, signal });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: await response.text(),
  };
};
