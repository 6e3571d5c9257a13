import { PDFDocument } from "@cantoo/pdf-lib";

const IMAGE_WIDTH = 900;
const IMAGE_HEIGHT = 1200;
const TAX_RATE = 0.07;

const formatCents = (cents) => (cents / 100).toFixed(2);

function drawJpeg(scale, drawContent) {
  const canvas = document.createElement("canvas");
  canvas.width = IMAGE_WIDTH * scale;
  canvas.height = IMAGE_HEIGHT * scale;
  const context = canvas.getContext("2d");
  context.scale(scale, scale);
  drawContent(context);
  return canvas.toDataURL("image/jpeg", 0.9);
}

function listReceiptLines({ title, date, costCents }) {
  const subtotalCents = Math.round(costCents / (1 + TAX_RATE));
  const formatLine = (label, cents) => label.padEnd(16) + formatCents(cents).padStart(12);
  const divider = "-".repeat(28);
  return [
    `Date ${date}`,
    divider,
    title,
    "",
    formatLine("Subtotal", subtotalCents),
    formatLine("Sales tax", costCents - subtotalCents),
    divider,
    formatLine("TOTAL", costCents),
    formatLine("Card ending 4242", costCents),
    "",
    "Thank you for your business",
  ];
}

/** Returns a JPEG data URI of a paper receipt for `expense`: `{vendor, title, date, costCents}`. */
export function drawReceipt(expense, scale = 1) {
  return drawJpeg(scale, (context) => {
    context.fillStyle = "#8D7B68";
    context.fillRect(0, 0, IMAGE_WIDTH, IMAGE_HEIGHT);
    context.translate(160, 150);
    context.rotate(-0.03);
    context.fillStyle = "#FFFDF7";
    context.fillRect(0, 0, 550, 920);

    context.fillStyle = "#2B2B2B";
    context.font = "bold 42px monospace";
    context.fillText(expense.vendor.toUpperCase(), 40, 120, 470);
    context.font = "28px monospace";
    listReceiptLines(expense).forEach((line, index) => {
      context.fillText(line, 40, 210 + index * 60, 470);
    });
  });
}

/** Returns a JPEG data URI of a dripping drain pipe in front of a tiled wall. */
export function drawRepairPhoto() {
  return drawJpeg(1, (context) => {
    const strokePath = (path, color, width) => {
      Object.assign(context, { strokeStyle: color, lineWidth: width });
      context.stroke(new Path2D(path));
    };
    const fillPath = (path, color) => {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    };

    fillPath("M0 0h900v1200H0z", "#BFD4D6");
    strokePath("M0 300h900M0 600h900M0 900h900M300 0v1200M600 0v1200", "#E8F0F0", 8);
    strokePath("M340 280v400a115 115 0 0 0 230 0v-60q0-80 80-80h250", "#8B949C", 84);
    strokePath("M340 330v50M340 620v50M760 540h50", "#5F676E", 112);
    fillPath("M-60 0h800v60q0 250-400 250T-60 60z", "#FAFAF7");
    fillPath("M455 880q50 75 40 105a42 42 0 0 1-80 0q-10-30 40-105z", "#3B8FD9");
  });
}

/** Returns a PDF data URI of a one-page invoice for `expense`. */
export async function drawInvoice(expense) {
  const invoice = await PDFDocument.create();
  const font = await invoice.embedFont("Courier");
  const page = invoice.addPage();
  page.drawText(`${expense.vendor}: invoice`, { font, size: 22, x: 60, y: 760 });
  page.drawText(listReceiptLines(expense).join("\n"), { font, size: 14, x: 60, y: 710 });
  return invoice.saveAsBase64({ dataUri: true });
}
