export const PAPER_NAMES = ['A4', 'Letter'] as const;

export type PaperName = (typeof PAPER_NAMES)[number];

/** Landscape, in points. */
export const PAPERS: Record<PaperName, { width: number; height: number }> = {
  A4: { width: 842, height: 595 },
  Letter: { width: 792, height: 612 },
};

/**
 * In CSS pixels. Chromium and Android lay A4 out 1122 wide. WebKit lays it out 1052 wide, then shrinks wider content
 * to fit. So a page of this width fills the paper in both, and its height leaves a margin that no rounding crosses.
 */
const PAGE = { width: 1120, height: 764, margin: 36, header: 84, footer: 24 } as const;

export const BODY = { width: PAGE.width - 2 * PAGE.margin, height: PAGE.height - PAGE.header - PAGE.footer } as const;

export const LIST = { headingHeight: 34, rowHeight: 31, imageSize: 26 } as const;

/** A reset pack's lists, whose rows keep each barcode clear of the next. */
export const STEPS = { titleHeight: 32, headingHeight: 22, rowHeight: 50 } as const;

/** Beside a segment's drawing. */
export const KEY = { lineHeight: 16, leastWidth: 250 } as const;

/** Narrower paper takes the same pages a little smaller, so a page has one number on every paper. */
export function pageWidthOn(paper: PaperName): number {
  return Math.round((PAGE.width * PAPERS[paper].width) / PAPERS.A4.width);
}

const INK = '#0F172A';
const SOFT = '#475569';
const LINE = '#CBD5E1';
const RED = '#B91C1C';

/** Light fills and dark lines, which survive a store's black-and-white printer. */
const STYLES = `
* { box-sizing: border-box; margin: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { color: ${INK}; font: 11px/13px -apple-system, Roboto, Helvetica, Arial, sans-serif }
svg { display: block }
.library { position: absolute; width: 0; height: 0 }

section { overflow: hidden; contain: strict }
article { width: ${PAGE.width}px; padding: 0 ${PAGE.margin}px; transform-origin: 0 0 }
section + section { page-break-before: always }
header, footer { display: flex; justify-content: space-between; white-space: nowrap }
header { height: ${PAGE.header}px; padding-top: 28px }
header div { min-width: 0 }
header div + div { flex: none; padding: 4px 0 0 24px; text-align: right }
h1, header p { overflow: hidden; text-overflow: ellipsis }
h1 { font-size: 20px; line-height: 26px; color: #001B5E }
header p { font-size: 12px; line-height: 20px; color: ${SOFT} }
main { height: ${BODY.height}px; overflow: hidden }
footer { height: ${PAGE.footer}px; padding-top: 9px; font-size: 10px; color: ${SOFT} }

table { width: 100%; table-layout: fixed; border-spacing: 0 }
th, td { padding: 0 5px; text-align: left }
th { height: ${LIST.headingHeight}px; background: #E5EEFF; font-size: 10px; color: #001B5E }
td { height: ${LIST.rowHeight}px; border-top: 1px solid ${LINE}; font-size: 11px; overflow-wrap: break-word }
td div { max-height: 27px; overflow: hidden }
td .long { font-size: 8px; line-height: 9px; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3 }
.first td { border-top-color: ${INK} }
td.number, td.wide, .first .place { font-weight: 700 }
.number, .x, .y, .width, .wide, .high, .deep { text-align: right }
.place, .notes { padding-left: 10px }
td.place { font-size: 10px }
td.notes { color: ${RED}; font-weight: 700 }
td.image { padding: 0 }
th.done { padding: 0; text-align: center }
td.done { outline: 1px solid ${SOFT}; outline-offset: -9px }

h2 { height: ${STEPS.titleHeight}px; padding-top: 9px; font-size: 15px; line-height: 20px }
.steps th { height: ${STEPS.headingHeight}px }
.steps td { height: ${STEPS.rowHeight}px; font-size: 12px; line-height: 14px }
.steps td div { max-height: 45px }
.steps td .long { -webkit-line-clamp: 5 }
.steps td.done { outline: 0 }
.steps td.done::before { content: ''; display: block; width: 14px; height: 14px; margin: auto; border: 1px solid ${SOFT} }
td.item { font-weight: 700 }
.barcode { padding: 0; text-align: center }
.bars { fill: #000 }

.spread { display: flex }
.spread svg { flex: none }
.key { flex: 1; min-width: 0; max-width: 440px; padding-left: 20px; line-height: ${KEY.lineHeight}px; white-space: nowrap }
.key h3 { padding-left: 4px; background: #E5EEFF; font-size: 11px }
.key p { display: flex; gap: 8px; height: ${KEY.lineHeight}px; box-shadow: inset 0 -1px ${LINE} }
.key .number { flex: none; min-width: 28px; font-weight: 700 }
.key .product { flex: 1; overflow: hidden; text-overflow: ellipsis }
.key .facings { font-weight: 700 }

svg text { text-anchor: middle }
.name { fill: ${INK}; font-weight: 700 }
.caption { fill: ${SOFT} }
.ruler { stroke: ${SOFT}; stroke-width: .6; fill: none }
.panel { fill: #FFF; stroke: #94A3B8 }
.shelf { fill: #64748B }
.priceRail { fill: #E2E8F0 }
.bar { fill: #334155 }
.board { fill: #F8F3E9; stroke: #B9A47E; stroke-width: .8 }
.rail { fill: #C9B693 }
.holes { fill: none; stroke: #A08A60; stroke-linecap: round }
.bin { fill: #F8FAFC; stroke: #64748B; stroke-width: 1.2 }
.binFront { fill: none; stroke: #64748B; stroke-width: 1 }
.wire { fill: none; stroke: #64748B; stroke-width: .6 }
.chest { fill: #E0F2FE; stroke: #0369A1; stroke-width: 1.4 }
.lid { fill: #BAE6FD; stroke: #0369A1 }
.sign { fill: #001B5E }
.obstruction { fill: #64748B; fill-opacity: .2; stroke: #334155; stroke-width: .5 }
.overflow { fill: #DC2626; fill-opacity: .22; stroke: ${RED}; stroke-width: .8 }
.overlap { fill: none; stroke: ${RED}; stroke-width: .8 }
.alarm { fill: ${RED} }
.flagged { fill: none; stroke: ${RED}; stroke-width: 1.2; stroke-dasharray: 3 2 }
.pack { fill: #E5EEFF; stroke: #7FA8E8; stroke-width: .4 }
.missing { fill: #E2E2E2; stroke: #9A9A9A; stroke-width: .4 }
.outline { fill: none; stroke: #334155; stroke-width: .6 }
.plate { fill: #FFF; fill-opacity: .9 }
.count { fill: #FFF; stroke: ${INK}; stroke-width: .5 }
.badge, .dark { fill: ${INK} }
.light { fill: #FFF; font-weight: 700 }
`;

export function stylesFor(paper: PaperName): string {
  const width = pageWidthOn(paper);
  const scale = width / PAGE.width;
  return `${STYLES}
@page { size: ${paper} landscape; margin: 0 }
body { width: ${width}px }
section { height: ${Math.ceil(PAGE.height * scale)}px }
article { transform: scale(${scale}) }`;
}
