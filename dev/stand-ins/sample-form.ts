import sharp from 'sharp';

import { FAX_DPI_X, FAX_DPI_Y, FAX_PAGE_HEIGHT, FAX_PAGE_WIDTH } from '@/domain/fax-page';

const MILLIMETRES_PER_INCH = 25.4;
const FIELD_LABELS = [
  'Full name',
  'Policy number',
  'Address',
  'Amount claimed',
  'Date',
  'Signature',
];

function drawFormPage(pageNumber: number, pageCount: number): Promise<Buffer> {
  const fields = FIELD_LABELS.map((label, index) => {
    const baseline = 640 + index * 210;
    return `<text x="160" y="${baseline}">${label}</text><rect x="560" y="${baseline}" width="1000" height="3"/>`;
  });
  const svg = `<svg width="${FAX_PAGE_WIDTH}" height="${FAX_PAGE_HEIGHT}" font-family="sans-serif" font-size="40">
    <rect width="100%" height="100%" fill="white"/>
    <text x="160" y="280" font-size="84" font-weight="bold">Claim form</text>
    <text x="160" y="370">Please fill in, sign and fax back. Page ${pageNumber} of ${pageCount}.</text>
    <rect x="160" y="420" width="1400" height="8"/>
    ${fields.join('')}
    <rect x="160" y="1880" width="52" height="52" fill="none" stroke="black" stroke-width="4"/>
    <text x="244" y="1920">The details above are correct.</text>
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().threshold().toColourspace('b-w').raw().toBuffer();
}

/** A blank form as a Group 4 TIFF, for the far machine to send in. */
export async function createSampleFormTiff(pageCount: number): Promise<Buffer> {
  const pages = await Promise.all(
    Array.from({ length: pageCount }, (_, index) => drawFormPage(index + 1, pageCount)),
  );
  return sharp(Buffer.concat(pages), {
    raw: {
      width: FAX_PAGE_WIDTH,
      height: FAX_PAGE_HEIGHT * pageCount,
      pageHeight: FAX_PAGE_HEIGHT,
      channels: 1,
    },
    limitInputPixels: false,
  })
    .toColourspace('b-w')
    .tiff({
      compression: 'ccittfax4',
      bitdepth: 1,
      miniswhite: true,
      xres: FAX_DPI_X / MILLIMETRES_PER_INCH,
      yres: FAX_DPI_Y / MILLIMETRES_PER_INCH,
    })
    .toBuffer();
}
