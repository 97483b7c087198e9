import { readFileSync } from 'node:fs';

import { FILE_HEADER_BYTES, detectAttachmentKind } from './file-signature';

function readHeader(fileName: string) {
  return readFileSync(`test/fixtures/${fileName}`).subarray(0, FILE_HEADER_BYTES);
}

test.each([
  ['awkward/owner-locked.pdf', 'pdf'],
  ['awkward/cmyk.jpg', 'image'],
  ['awkward/png-named-as.jpg', 'image'],
])('%s is accepted as %s', (fileName, kind) => {
  expect(detectAttachmentKind(readHeader(fileName))).toBe(kind);
});

test('a PDF with bytes before its header is accepted', () => {
  expect(detectAttachmentKind(Buffer.from('\ufeff\r\n%PDF-1.7'))).toBe('pdf');
});

test.each([
  ['awkward/empty.pdf', { code: 'file_empty' }],
  ['awkward/text-named-as.pdf', { code: 'file_unsupported', details: {} }],
  ['awkward/phone-photo.heic', { code: 'file_unsupported', details: { fileType: 'HEIC' } }],
  ['received/fine-g4.tif', { code: 'file_unsupported', details: { fileType: 'TIFF' } }],
])('%s is refused', (fileName, expectedError) => {
  expect(() => detectAttachmentKind(readHeader(fileName))).toThrow(
    expect.objectContaining(expectedError),
  );
});
