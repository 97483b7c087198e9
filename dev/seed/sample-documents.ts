import type { TextDirection } from '@/functions/src/rendering/text/text-block';

export type PageBlock =
  | { kind: 'letterhead'; name: string; address: string }
  | { kind: 'heading' | 'paragraph'; text: string }
  /** The first row holds the column titles, and the last row the total. */
  | { kind: 'table'; rows: string[][] }
  | { kind: 'fields'; labels: string[] }
  | { kind: 'signature'; role: string };

export interface SampleDocument {
  direction: TextDirection;
  pages: PageBlock[][];
}

const createParagraph = (text: string): PageBlock => ({ kind: 'paragraph', text });
const createHeading = (text: string): PageBlock => ({ kind: 'heading', text });

const ENGLISH_FORM: SampleDocument = {
  direction: 'ltr',
  pages: [
    [
      { kind: 'letterhead', name: 'Larkfield Insurance', address: 'Claims office, 4 Mill Yard' },
      createHeading('Cargo claim form'),
      createParagraph(
        'Complete every field, sign at the foot of the page and return it within 14 days.',
      ),
      {
        kind: 'fields',
        labels: [
          'Policy holder',
          'Policy number',
          'Date of loss',
          'Goods affected',
          'Amount claimed',
          'Bank account',
        ],
      },
      createParagraph('I declare that the statements above are true and complete.'),
      { kind: 'fields', labels: ['Date', 'Signature'] },
    ],
  ],
};

const ENGLISH_INVOICE: SampleDocument = {
  direction: 'ltr',
  pages: [
    [
      { kind: 'letterhead', name: 'Saltmarsh Freight', address: 'Unit 9, East Quay' },
      createHeading('Invoice 20417'),
      createParagraph('Bill to: Sarv Trading, accounts payable\nShipment: SF-8831, two containers'),
      {
        kind: 'table',
        rows: [
          ['Description', 'Quantity', 'Rate', 'Amount'],
          ['Sea freight, 20 ft', '2', '1,450.00', '2,900.00'],
          ['Terminal handling', '2', '185.00', '370.00'],
          ['Customs clearance', '1', '240.00', '240.00'],
          ['Storage, per day', '6', '35.00', '210.00'],
          ['Total due (EUR)', '', '', '3,720.00'],
        ],
      },
      createParagraph(
        'Payment is due within 30 days. Quote the invoice number with your transfer.',
      ),
      { kind: 'signature', role: 'Billing department' },
    ],
    [
      createHeading('Conditions of carriage'),
      createParagraph(
        '1. The carrier collects the goods from the address on the booking and delivers them to the port of discharge.',
      ),
      createParagraph(
        '2. The shipper packs and labels the goods for transport by sea, and declares their gross weight before loading.',
      ),
      createParagraph(
        '3. Storage is free for five days after discharge. Each further day is charged at the rate on the invoice.',
      ),
      createParagraph(
        '4. Visible damage must be noted on the delivery receipt. Other claims must reach the carrier in writing within seven days.',
      ),
      { kind: 'fields', labels: ['Accepted by', 'Date'] },
    ],
  ],
};

const PERSIAN_LETTER: SampleDocument = {
  direction: 'rtl',
  pages: [
    [
      { kind: 'letterhead', name: 'دفتر حقوقی سپیدار', address: 'تهران، خیابان بهار، پلاک ۱۲' },
      createParagraph('شمارهٔ نامه: ۱۴۲۸\nپیوست: ندارد'),
      createHeading('موضوع: تمدید قرارداد اجارهٔ انبار'),
      createParagraph('مدیریت محترم بازرگانی سرو\nبا سلام و احترام،'),
      createParagraph(
        'به اطلاع می‌رساند که مدت قرارداد اجارهٔ انبار شمارهٔ ۳ در پایان ماه جاری به سر می‌رسد. مالک با تمدید قرارداد برای یک سال دیگر و با همان شرایط موافقت کرده است.',
      ),
      createParagraph(
        'خواهشمند است نظر خود را تا ده روز پس از دریافت این نامه به‌صورت کتبی اعلام فرمایید تا متن نهایی برای امضا آماده شود.',
      ),
      createParagraph('با سپاس'),
      { kind: 'signature', role: 'واحد قراردادها' },
    ],
  ],
};

const PERSIAN_INVOICE: SampleDocument = {
  direction: 'rtl',
  pages: [
    [
      {
        kind: 'letterhead',
        name: 'کاغذ و مقوای نارون',
        address: 'اصفهان، شهرک صنعتی، خیابان هفتم',
      },
      createHeading('فاکتور فروش ۴۰۷'),
      createParagraph('خریدار: بازرگانی سرو\nمبالغ به هزار ریال است.'),
      {
        kind: 'table',
        rows: [
          ['شرح کالا', 'تعداد', 'بهای واحد', 'مبلغ'],
          ['کارتن پنج‌لایه', '۴۰۰', '۲۵۰', '۱۰۰٬۰۰۰'],
          ['کاغذ بسته‌بندی', '۶۰', '۹۰۰', '۵۴٬۰۰۰'],
          ['چسب پهن', '۱۲۰', '۱۵۰', '۱۸٬۰۰۰'],
          ['جمع کل', '', '', '۱۷۲٬۰۰۰'],
        ],
      },
      createParagraph('کالا سه روز کاری پس از تسویه تحویل داده می‌شود.'),
      { kind: 'signature', role: 'واحد فروش' },
    ],
  ],
};

const ENGLISH_ORDER: SampleDocument = {
  direction: 'ltr',
  pages: [
    [
      { kind: 'letterhead', name: 'Sarv Trading', address: '27 Narenj Street, Tehran' },
      createHeading('Purchase order 1186'),
      createParagraph('Dear sales team,'),
      createParagraph(
        'Thank you for your quotation. We confirm our order for the items on the next page, at the quoted prices.',
      ),
      createParagraph(
        'Please ship them in one consignment, and fax the packing list and the certificate of origin on the day of loading.',
      ),
      createParagraph('Yours faithfully,'),
      { kind: 'signature', role: 'Purchasing department' },
    ],
    [
      createHeading('Items of purchase order 1186'),
      {
        kind: 'table',
        rows: [
          ['Item', 'Quantity', 'Price', 'Amount'],
          ['Ball bearing 6204', '800', '1.90', '1,520.00'],
          ['Drive belt A-42', '150', '6.40', '960.00'],
          ['Shaft seal 25 mm', '500', '0.84', '420.00'],
          ['Total (EUR)', '', '', '2,900.00'],
        ],
      },
      { kind: 'fields', labels: ['Confirmed by', 'Shipping date'] },
    ],
  ],
};

const PERSIAN_FORM: SampleDocument = {
  direction: 'rtl',
  pages: [
    [
      { kind: 'letterhead', name: 'بازرگانی سرو', address: 'تهران، خیابان نارنج، پلاک ۲۷' },
      createHeading('فرم مشخصات تأمین‌کننده'),
      createParagraph('لطفاً این فرم را کامل کنید و پس از مهر و امضا به همین شماره بازگردانید.'),
      {
        kind: 'fields',
        labels: ['نام شرکت', 'شناسهٔ ملی', 'نشانی', 'شمارهٔ حساب', 'نام نماینده', 'مهر و امضا'],
      },
      { kind: 'signature', role: 'واحد تدارکات' },
    ],
  ],
};

export const RECEIVED_DOCUMENTS = [ENGLISH_FORM, PERSIAN_LETTER, ENGLISH_INVOICE, PERSIAN_INVOICE];
export const SENT_DOCUMENTS = [ENGLISH_ORDER, PERSIAN_FORM, ENGLISH_INVOICE, PERSIAN_LETTER];
