/** Posts `bytes` to /media. Returns the status and the fields of the reply. */
export async function uploadFile(
  server: { url: string },
  user: { token: string },
  bytes: Buffer | string,
  mimeType = 'image/png',
) {
  const body = new FormData();
  body.set('file', new Blob([Buffer.from(bytes)], { type: mimeType }), '../cover.png');
  const response = await fetch(`${server.url}/media`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${user.token}` },
  });
  return { status: response.status, ...(await response.json()) };
}
