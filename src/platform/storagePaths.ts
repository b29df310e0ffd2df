import ReactNativeBlobUtil from 'react-native-blob-util';
import { CACHE_DIRECTORY, JOURNAL_DIRECTORY } from '../core/files/paths';

const FILE_SCHEME = 'file://';

/** Resolves a `FileStore` path. The result can change between launches, so it is never stored. */
export function toAbsolutePath(path: string): string {
  const segments = path.split('/');
  if (segments.includes('..')) throw new Error('path contains a ".." segment.');
  const { DocumentDir, CacheDir } = ReactNativeBlobUtil.fs.dirs;
  if (segments[0] === JOURNAL_DIRECTORY) return `${DocumentDir}/${path}`;
  if (segments[0] === CACHE_DIRECTORY) return `${CacheDir}/${path}`;
  throw new Error(`path must start with "${JOURNAL_DIRECTORY}" or "${CACHE_DIRECTORY}".`);
}

export function toFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

/** The file and zip libraries remove the scheme of a URI but do not percent-decode it. */
export function fromFileUri(uri: string): string {
  if (!isFileUri(uri)) throw new Error(`uri must start with "${FILE_SCHEME}".`);
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getIosTemporaryDirectory(): string {
  return `${getParentPath(ReactNativeBlobUtil.fs.dirs.DocumentDir)}/tmp`;
}
