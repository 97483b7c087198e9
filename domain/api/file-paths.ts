// API paths that transfer bytes instead of JSON. Each needs the owner's Bearer token.

export function getUploadChunkPath(uploadId: string, chunkIndex: number | string): string {
  return `/uploads/${uploadId}/chunks/${chunkIndex}`;
}

export function getPageImagePath(pageId: string): string {
  return `/pages/${pageId}/image.png`;
}

export function getPageThumbnailPath(pageId: string): string {
  return `/pages/${pageId}/thumbnail.png`;
}

export function getDocumentPdfPath(documentId: string): string {
  return `/documents/${documentId}/document.pdf`;
}

export function getSignatureImagePath(signatureId: string): string {
  return `/signatures/${signatureId}/image.png`;
}

export function getOriginalFilePath(faxId: string): string {
  return `/faxes/${faxId}/original.tif`;
}

/** Takes the query parameters `timeZone` (an IANA name) and `language`. */
export function getReportPath(faxId: string): string {
  return `/faxes/${faxId}/report.pdf`;
}
