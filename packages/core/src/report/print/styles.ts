import type { Scope } from '../../catalog/types';
import type { Markup } from './markup';

/** IBM Plex Sans Thai as base64 TrueType. iOS prints no font that is not inside the HTML. */
export type PrintFonts = { regular: string; bold: string };

/** A4 in points, with the margins that the style sheet sets. iOS takes both as options. */
export const PAGE = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 51, left: 42 } };

/** The app's amber, blue and violet, darkened for white paper. */
export const SCOPE_INKS: Record<Scope, string> = { 1: '#d97f06', 2: '#2f74e0', 3: '#7c5ce0' };

const face = (weight: number, base64: string): string =>
  `@font-face{font-family:Plex;font-weight:${weight};src:url(data:font/ttf;base64,${base64}) format("truetype")}`;

/** `footer` is our own wording, never a user's: a style sheet has no escaping for it. */
export const styleSheet = (fonts: PrintFonts, footer: string): Markup => ({
  html: `${face(400, fonts.regular)}${face(600, fonts.bold)}
@page{size:A4;margin:${Object.values(PAGE.margins).join('pt ')}pt;
@bottom-left{content:"${footer}";font:7.5pt Plex;color:#55635e}
@bottom-right{content:counter(page) " / " counter(pages);font:7.5pt Plex;color:#55635e}}
*{box-sizing:border-box;margin:0;padding:0}
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:100%}
body{font:9pt/1.6 Plex,sans-serif;color:#14201c;overflow-wrap:break-word}
h1,h2,h3,th,b{font-weight:600}
h1{font-size:17pt}
h2{font-size:12pt;color:#0a6b4b;padding:14pt 0 2pt;break-after:avoid}
p{margin-top:4pt;orphans:3;widows:3}
small,.quiet{color:#55635e}
small{display:block;font-size:8pt}
.typed{white-space:pre-wrap;overflow-wrap:anywhere}
td.typed:first-child{min-width:112pt}
.whole,tr{break-inside:avoid}
table{width:100%;border-collapse:collapse}
th,td{padding:2.5pt 5pt;text-align:left;vertical-align:top;border-bottom:.5pt solid #d5ddd9}
thead th{background:#eef4f1;font-size:8pt;vertical-align:bottom}
.figure{text-align:right;width:58pt;font-variant-numeric:tabular-nums}
td.figure{white-space:nowrap}
.wide td:first-child{width:31%}
.wide .figure{width:54pt}
.figure+:not(.figure){padding-left:12pt}
.facts th{width:34%;font-weight:400;color:#55635e}
.total{break-before:avoid}
.total td{font-weight:600;border-top:1pt solid #14201c;border-bottom:0}
.ledger{table-layout:fixed;margin-bottom:8pt;font-size:8.5pt}
.ledger td{white-space:pre-wrap;overflow-wrap:anywhere}
.ledger .source th{font-size:9.5pt;vertical-align:top;border:0}
.ledger thead small,.ledger .labels th{font-weight:400;color:#55635e}
.tag{font-size:7.5pt;font-weight:600;color:#8a4b00}
.fresh{break-before:page}
.watermark{position:fixed;top:42%;width:100%;text-align:center;font-size:58pt;font-weight:600;color:rgba(180,35,24,.09);transform:rotate(-28deg)}
.masthead{border-bottom:2pt solid #0a6b4b;padding-bottom:8pt}
.masthead p{margin:0}
.kicker{color:#0a6b4b;font-weight:600;font-size:10pt}
.subtitle{font-size:12pt}
.draft{color:#b42318;font-weight:600}
.hero{display:flex;align-items:center;margin-top:14pt}
.hero svg{flex:none;width:124pt;height:124pt;margin-right:24pt}
.hero>div{flex:1}
.grand{font-size:28pt;font-weight:600;line-height:1.3}
.grand span{font-size:12pt;font-weight:400}
.dot{display:inline-block;width:7pt;height:7pt;border-radius:50%;margin-right:5pt}
.headline{font-size:11pt;margin-top:10pt}
.tiles{display:flex;margin:10pt -3pt 0}
.tiles>div{flex:1;margin:0 3pt;padding:6pt 10pt;border-radius:6pt;background:#eef4f1}
.tiles b{font-size:12pt}
.ranking .figure{width:44pt}
.ranking .quiet:not(.figure){font-size:8pt;vertical-align:middle}
.bar{width:15%;vertical-align:middle}
.bar div{height:6pt;min-width:1pt;border-radius:3pt}
.notice{margin-top:12pt;padding:4pt 10pt 8pt;border:.5pt solid #b9c6c0;border-radius:6pt;font-size:8.5pt}`,
});
