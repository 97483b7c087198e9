// The stored form of uploads, pages, documents, annotations and signatures.
import { createHash } from 'node:crypto';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/limits';
import type { Annotation, DocumentSource, FaxDocument, Page } from '@/domain/models/document';
import type { Signature } from '@/domain/models/signature';

import { getAccountCollection } from '../platform/account-scope';

/** How long an upload is kept after its last `startUpload`. */
export const UPLOAD_LIFETIME_MS = DAY_MS;
/** How long a page or a Document is kept while no fax uses it. */
export const UNUSED_PAGE_LIFETIME_MS = 7 * DAY_MS;

const ID_LENGTH = 32;

interface OwnedRecord {
  schemaVersion: number;
  accountId: string;
}

export interface ExpiringRecord extends OwnedRecord {
  /** When the sweep next checks whether the record is in use. Null once it has found so. */
  expiresAt: number | null;
  /** The FileStore directory that is deleted with the record. */
  directory: string;
}

export interface UploadRecord extends ExpiringRecord {
  byteCount: number;
  storedChunkIndexes: number[];
}

export interface PageFile {
  directory: string;
  /** The length of the Group 4 data. */
  byteCount: number;
  hasMarginInk: boolean;
}

/** What a page passes on to the pages that are made from it. */
export interface PageOrigin {
  source: DocumentSource;
  /** The upload that counts toward MAX_FAX_BYTES, if any. */
  upload: { id: string; byteCount: number } | null;
  signatureIds: string[];
}

export interface PageRecord extends ExpiringRecord, Page, PageFile {
  origin: PageOrigin;
  createdAt: number;
}

/** A page's position in one Document. Several Documents can share a page. */
export interface DocumentPage extends Page, PageFile {
  documentId: string;
  index: number;
}

export interface DocumentRecord extends ExpiringRecord, FaxDocument {
  pages: DocumentPage[];
  pageIds: string[];
  signatureIds: string[];
  /** The sent and received faxes that use the Document. */
  faxIds: string[];
}

export interface AnnotationRecord extends OwnedRecord, Annotation {
  /** The page that the annotation is flattened into. */
  pageId: string;
}

export interface SignatureRecord extends OwnedRecord, Signature {}

interface RecordsByCollection {
  uploads: UploadRecord;
  pages: PageRecord;
  documents: DocumentRecord;
  annotations: AnnotationRecord;
  signatures: SignatureRecord;
}

export function getCollection<Name extends keyof RecordsByCollection>(
  firestore: Firestore,
  accountId: string,
  name: Name,
): CollectionReference<RecordsByCollection[Name]> {
  return getAccountCollection(firestore, accountId, name);
}

/** Returns an id that depends only on `parts`. */
export function deriveId(...parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(`${part.length}:`).update(part);
  return hash.digest('hex').slice(0, ID_LENGTH);
}
