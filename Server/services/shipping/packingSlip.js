import { addressLines } from '@clothing-rental/rules/address';
import { formatDay } from '@clothing-rental/rules/text';
import PDFDocument from 'pdfkit';
import { BOLD } from './typesetting/fonts.js';
import { Typesetter } from './typesetting/typesetter.js';

const MARGIN = 54;
const CHECKBOX = 12;
const SIZE_COLUMN = MARGIN + 22;
const NAME_COLUMN = SIZE_COLUMN + 54;
const TALL_ROW = 64;

function heading(pdf, text) {
  pdf.moveDown(1).font(BOLD).fontSize(9);
  pdf.text(text.toUpperCase(), MARGIN, pdf.y, { characterSpacing: 1.5 }).moveDown(0.6);
}

/** Keeps a right-to-left part from drawing its neighbors into its own order. */
function isolated(text) {
  return `\u2068${text}\u2069`;
}

function pieceRow(pdf, typesetter, { item, size }) {
  // A row stays with its checkbox.
  if (pdf.y + TALL_ROW > pdf.page.maxY()) pdf.addPage();
  const top = pdf.y;
  pdf.rect(MARGIN, top + 1, CHECKBOX, CHECKBOX).stroke();
  typesetter.print(size, { font: BOLD, size: 11, left: SIZE_COLUMN });
  pdf.y = top;
  typesetter.print(item.name, { font: BOLD, size: 11, left: NAME_COLUMN });
  const details = [item.brand, item.colors.join(' and '), item.styleCode].filter(Boolean);
  typesetter.print(details.map(isolated).join('  ·  '), { size: 9, left: NAME_COLUMN });
  pdf.moveDown(0.5);
}

/** A readable stream of the PDF. */
export function packingSlip(shipment, serviceName) {
  const title = `Packing slip for box #${shipment.seq}`;
  const pdf = new PDFDocument({ size: 'LETTER', margin: MARGIN, info: { Title: title } });
  const typesetter = new Typesetter(pdf);
  typesetter.print(serviceName.toUpperCase(), { font: BOLD, size: 20 });
  typesetter.print(`${title}, ordered ${formatDay(shipment.createdAt, 'UTC')}`);
  if (shipment.trackingCode) typesetter.print(`Tracking code: ${shipment.trackingCode}`);

  // A deleted account leaves its shipments without an address.
  if (shipment.address) {
    heading(pdf, 'Ship to');
    for (const line of addressLines(shipment.address)) typesetter.print(line);
  }

  heading(pdf, 'In this box');
  for (const piece of shipment.items) pieceRow(pdf, typesetter, piece);

  heading(pdf, 'Sending it back');
  typesetter.print(
    'Start a return under Shipments in the app, then use a prepaid label from this box.',
  );
  typesetter.print('Dry cleaning and minor wear are on us.');

  if (typesetter.hasMissingLetters) {
    heading(pdf, 'Check the spelling');
    typesetter.print(
      'Each [U+…] stands for a letter that can’t be printed here. The app shows it.',
    );
  }
  pdf.end();
  return pdf;
}
