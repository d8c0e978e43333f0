import { formatDate, formatMoney, type Money, type Payslip } from '@timecard/domain';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

export interface SampleSlip extends Pick<Payslip, 'payDate' | 'periodLabel' | 'netAmount' | 'currency'> {
  employer: string;
  employee: string;
  lines: [label: string, sum: Money][];
}

const MARGIN = 40;
const ROW_HEIGHT = 30;
const [BRAND, INK, MUTED, RULE] = ['#014F8F', '#212121', '#616161', '#E0E0E0'];

// A PDF's built-in fonts lack most of Europe's letters.
const fontFile = (weight: '400Regular' | '700Bold'): string =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/roboto/${weight}/Roboto_${weight}.ttf`);

/** A payslip for the demo, on a page small enough to read on a phone. */
export async function samplePdf(slip: SampleSlip): Promise<Buffer> {
  const { default: PdfDocument } = await import('pdfkit');
  const [regular, bold] = [fontFile('400Regular'), fontFile('700Bold')];
  const pdf = new PdfDocument({
    size: 'A5',
    margin: MARGIN,
    font: regular,
    info: { Title: `Payslip ${slip.periodLabel}` },
  });
  const right = pdf.page.width - MARGIN;

  pdf.rect(0, 0, pdf.page.width, 110).fill(BRAND);
  pdf.fillColor('white').font(bold).fontSize(22).text('Payslip', MARGIN, MARGIN);
  pdf.font(regular).fontSize(13).text(slip.employer);

  let y = 135;
  function row(label: string, value: string, labelColor: string): void {
    pdf.fillColor(labelColor).text(label, MARGIN, y);
    pdf.fillColor(INK).text(value, MARGIN, y, { align: 'right' });
    y += ROW_HEIGHT;
  }
  row('Employee', slip.employee, MUTED);
  row('Period', slip.periodLabel, MUTED);
  row('Pay date', formatDate(slip.payDate, 'en'), MUTED);
  y += ROW_HEIGHT / 2;
  for (const [label, sum] of slip.lines) {
    row(label, formatMoney(sum, slip.currency, 'en'), INK);
    pdf
      .moveTo(MARGIN, y - 8)
      .lineTo(right, y - 8)
      .stroke(RULE);
  }
  y += 6;
  pdf.font(bold).fontSize(16);
  row('Net pay', formatMoney(slip.netAmount, slip.currency, 'en'), INK);
  pdf
    .font(regular)
    .fontSize(10)
    .fillColor(MUTED)
    .text('Sample data. No money was paid.', MARGIN, pdf.page.height - 60);
  pdf.end();
  return buffer(pdf);
}
