import { createRequire } from 'node:module';
import { addressLines } from '@clothing-rental/rules/address';
import { formatDay } from '@clothing-rental/rules/text';
import PDFDocument from 'pdfkit';

// The fonts built into PDF cover only Western European letters.
const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve('@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf');
const BOLD = resolve('@expo-google-fonts/lora/600SemiBold/Lora_600SemiBold.ttf');

const MARGIN = 54;
const CHECKBOX = 12;
const SIZE_COLUMN = MARGIN + 22;
const NAME_COLUMN = SIZE_COLUMN + 54;
const TALL_ROW = 64;

function heading(pdf, text) {
  pdf.moveDown(1).font(BOLD).fontSize(9);
  pdf.text(text.toUpperCase(), MARGIN, pdf.y, { characterSpacing: 1.5 }).moveDown(0.6);
  pdf.font(REGULAR).fontSize(12);
}

function pieceRow(pdf, { item, size }) {
  // A row stays with its checkbox.
  if (pdf.y + TALL_ROW > pdf.page.maxY()) pdf.addPage();
  const top = pdf.y;
  pdf.rect(MARGIN, top + 1, CHECKBOX, CHECKBOX).stroke();
  pdf.font(BOLD).fontSize(11).text(size, SIZE_COLUMN, top);
  pdf.text(item.name, NAME_COLUMN, top);
  const details = [item.brand, item.colors.join(' and '), item.styleCode].filter(Boolean);
  pdf.font(REGULAR).fontSize(9).text(details.join('  ·  ')).moveDown(0.5);
}

/** A readable stream of the PDF. */
export function packingSlip(shipment) {
  const title = `Packing slip for box #${shipment.seq}`;
  const pdf = new PDFDocument({ size: 'LETTER', margin: MARGIN, info: { Title: title } });
  pdf.font(BOLD).fontSize(20).text('CLOTHING RENTAL', { characterSpacing: 3 });
  pdf
    .font(REGULAR)
    .fontSize(12)
    .text(`${title}, ordered ${formatDay(shipment.createdAt, 'UTC')}`);
  if (shipment.trackingCode) pdf.text(`Tracking code: ${shipment.trackingCode}`);

  // A deleted account leaves its shipments without an address.
  if (shipment.address) {
    heading(pdf, 'Ship to');
    pdf.text(addressLines(shipment.address).join('\n'));
  }

  heading(pdf, 'In this box');
  for (const piece of shipment.items) pieceRow(pdf, piece);

  heading(pdf, 'Sending it back');
  pdf.text('Start a return under Shipments in the app, then use a prepaid label from this box.');
  pdf.text('Dry cleaning and minor wear are on us.');
  pdf.end();
  return pdf;
}
