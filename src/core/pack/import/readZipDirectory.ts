/** What an archive's central directory declares. JSZip reads these fields but does not expose them. */
export interface ZipDirectory {
  readonly entryCount: number;
  readonly inflatedSize: number;
  readonly isEncrypted: boolean;
  /** True when fewer entries are readable than declared. JSZip omits the others without an error. */
  readonly isTruncated: boolean;
  /** The CRC-32 of every entry, as signed integers. */
  readonly checksums: ReadonlySet<number>;
}

// Signatures and byte offsets from the ZIP specification, sections 4.3.12 and 4.3.16.
const END_RECORD = {
  signature: 0x06054b50,
  size: 22,
  entryCount: 10,
  directoryOffset: 16,
  maxCommentSize: 0xffff,
};
const HEADER = { signature: 0x02014b50, size: 46, flags: 8, checksum: 16, inflatedSize: 24 };
const VARIABLE_FIELD_SIZE_OFFSETS = [28, 30, 32];
const ENCRYPTED_FLAG = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

/** Returns undefined when the directory is not at its declared offset, as in some ZIP64 archives. */
export function readZipDirectory(bytes: Uint8Array): ZipDirectory | undefined {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const endOffset = findEndRecordOffset(view);
  if (endOffset === undefined) return undefined;

  const directory = { entryCount: 0, inflatedSize: 0, isEncrypted: false, checksums: new Set<number>() };
  let offset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  while (offset + HEADER.size <= bytes.length && view.getUint32(offset, true) === HEADER.signature) {
    const inflatedSize = view.getUint32(offset + HEADER.inflatedSize, true);
    directory.entryCount += 1;
    directory.inflatedSize += inflatedSize === ZIP64_PLACEHOLDER ? 0 : inflatedSize;
    directory.isEncrypted ||= (view.getUint16(offset + HEADER.flags, true) & ENCRYPTED_FLAG) !== 0;
    directory.checksums.add(view.getInt32(offset + HEADER.checksum, true));
    offset += getHeaderSize(view, offset);
  }
  const isTruncated = directory.entryCount < view.getUint16(endOffset + END_RECORD.entryCount, true);
  return directory.entryCount > 0 ? { ...directory, isTruncated } : undefined;
}

function findEndRecordOffset(view: DataView): number | undefined {
  const lastOffset = view.byteLength - END_RECORD.size;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - END_RECORD.maxCommentSize); offset--) {
    if (view.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  return undefined;
}

function getHeaderSize(view: DataView, headerOffset: number): number {
  return VARIABLE_FIELD_SIZE_OFFSETS.reduce(
    (size, fieldOffset) => size + view.getUint16(headerOffset + fieldOffset, true),
    HEADER.size,
  );
}
