const FILE_SCHEME = 'file://';

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

/**
 * Converts `uri` to the form that react-native-fs reads. That library does not percent-decode
 * `file://` URIs, and accepts Android's `content://` URIs unchanged.
 */
export function convertUriToPath(uri: string): string {
  return isFileUri(uri) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}
