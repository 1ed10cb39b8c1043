/** Rejects when `url` is unreachable or responds with an error status. */
export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
  return response.blob();
}
