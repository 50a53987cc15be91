import { buffer } from 'node:stream/consumers';
import type { CertificateKind } from '@footprint/core/contract/offsets';
import { certificateTexts } from '@footprint/core/i18n/certificate';
import { translators, type Locale } from '@footprint/core/i18n/text';
import {
  buildCertificate,
  type CertificateBlock,
  type CertificateDocument,
  type CertificateFacts,
  type Pair,
} from '@footprint/core/report/certificate';
import { lineHeightOf, PAGE, Paper, type Face } from './paper';

const COLORS = {
  text: '#17211D',
  muted: '#4B5852',
  accent: '#0B6B4A',
  accentWash: '#E8F7F0',
  rule: '#D3D9D3',
  warning: '#7A3E00',
  warningWash: '#FFF0D9',
};

const FACES = {
  title: { size: 20, color: COLORS.accent, bold: true },
  organization: { size: 16, color: COLORS.text, bold: true },
  highlight: { size: 17, color: COLORS.accent, bold: true },
  heading: { size: 11.5, color: COLORS.accent, bold: true },
  statement: { size: 11, color: COLORS.text },
  value: { size: 10, color: COLORS.text },
  label: { size: 10, color: COLORS.muted },
  note: { size: 9, color: COLORS.muted },
  notice: { size: 10, color: COLORS.warning, bold: true },
} satisfies Record<string, Face>;

const GAP = 10;
const LABEL_WIDTH = { facts: 170, figures: 290 };

const drawHighlights = (paper: Paper, pairs: Pair[]): void => {
  const height = lineHeightOf(FACES.label) + lineHeightOf(FACES.highlight) + 2 * GAP;
  const width = (PAGE.width + GAP) / pairs.length - GAP;
  paper.reserve(height);
  pairs.forEach(([label, value], index) => {
    const box = { x: PAGE.left + index * (width + GAP), width, align: 'center' as const };
    paper.pdf.roundedRect(box.x, paper.y, width, height, 8).fill(COLORS.accentWash);
    paper.line({ ...box, text: label, face: FACES.label }, paper.y + GAP);
    paper.line({ ...box, text: value, face: FACES.highlight }, paper.y + GAP + lineHeightOf(FACES.label));
  });
  paper.y += height + GAP;
};

const drawTable = (paper: Paper, kind: keyof typeof LABEL_WIDTH, pairs: Pair[]): void => {
  const split = LABEL_WIDTH[kind];
  const align = kind === 'figures' ? 'right' : undefined;
  for (const [label, value] of pairs) {
    paper.row(
      { text: label, face: FACES.label, width: split - GAP },
      { text: value, face: FACES.value, x: PAGE.left + split, width: PAGE.width - split, align },
    );
    paper.pdf.rect(PAGE.left, paper.y + 1, PAGE.width, 0.5).fill(COLORS.rule);
    paper.y += 3;
  }
  paper.y += GAP / 2;
};

const drawBlock = (paper: Paper, block: CertificateBlock): void => {
  if ('pairs' in block) {
    return block.kind === 'highlights' ? drawHighlights(paper, block.pairs) : drawTable(paper, block.kind, block.pairs);
  }
  if (block.kind === 'heading') {
    paper.y += GAP / 2;
    // A heading keeps the first rows under it on its page.
    paper.reserve(7 * lineHeightOf(FACES.heading));
  }
  paper.row({ text: block.text, face: FACES[block.kind], align: block.kind === 'statement' ? 'center' : undefined });
  paper.y += block.kind === 'statement' ? GAP : GAP / 2;
};

const drawMargins = (paper: Paper, { number, notice }: CertificateDocument, pageLabel: string): void => {
  const { width, height } = paper.pdf.page;
  paper.pdf.roundedRect(24, 24, width - 48, height - 48, 6).stroke(COLORS.accent);
  if (notice) {
    paper.pdf.roundedRect(PAGE.left, 42, PAGE.width, 26, 6).fill(COLORS.warningWash);
    paper.line({ text: notice, face: FACES.notice, align: 'center' }, 47);
  }
  paper.line({ text: number, face: FACES.note }, PAGE.bottom + GAP);
  paper.line({ text: pageLabel, face: FACES.note, align: 'right' }, PAGE.bottom + GAP);
};

export const renderCertificate = async (
  kind: CertificateKind,
  locale: Locale,
  facts: CertificateFacts,
): Promise<Buffer> => {
  const document = buildCertificate(kind, locale, facts);
  const info = { Title: `${document.title} ${facts.number}`, CreationDate: new Date(facts.issuedAt) };
  const paper = new Paper({ lang: locale, info });
  paper.row({ text: document.title, face: FACES.title, align: 'center' });
  paper.row({ text: document.number, face: FACES.label, align: 'center' });
  paper.y += GAP;
  paper.row({ text: document.organization, face: FACES.organization, align: 'center' });
  paper.y += GAP / 2;
  for (const block of document.blocks) drawBlock(paper, block);

  const pages = paper.pdf.bufferedPageRange().count;
  for (let page = 1; page <= pages; page++) {
    paper.pdf.switchToPage(page - 1);
    drawMargins(paper, document, translators[locale](certificateTexts.page, { page, pages }));
  }
  paper.pdf.end();
  return buffer(paper.pdf);
};
