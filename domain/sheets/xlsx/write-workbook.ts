import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { OutCell, RowWriter } from '@/domain/sheets/rows';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const COLUMN_WIDTH = 18;

/** Deflate is slow on short pieces, and holds up the screen on long ones. */
const CHARACTERS_PER_PIECE = 32_000;

/** By their places in `cellXfs`. The number format 49 is Text. */
const [HEADER_STYLE, CODE_STYLE] = [' s="1"', ' s="2"'];
const STYLES = `<styleSheet ${MAIN}>
<fonts count="2"><font><sz val="12"/><name val="Calibri"/></font><font><b/><sz val="12"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="3"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/></cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`;

const PATHS = { workbook: 'xl/workbook.xml', styles: 'xl/styles.xml', worksheet: 'xl/worksheets/sheet1.xml' };

/** What XML cannot hold is written as `_x000D_`, and so is the start of a text that only looks like that. */
function escaped(text: string): string {
  return text.replace(/[&<>"\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/g, (character) => {
    const code = character.charCodeAt(0);
    return '&<>"'.includes(character) ? `&#${code};` : `_x${code.toString(16).toUpperCase().padStart(4, '0')}_`;
  });
}

function relationships(...targets: [kind: string, path: string][]): string {
  const links = targets.map(
    ([kind, path], at) => `<Relationship Id="rId${at + 1}" Type="${RELATIONSHIPS}/${kind}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

function filesAround(sheetName: string): Record<string, string> {
  const type = (path: string, kind: string): string =>
    `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${kind}+xml"/>`;
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${type(PATHS.workbook, 'sheet.main')}${type(PATHS.styles, 'styles')}${type(PATHS.worksheet, 'worksheet')}</Types>`,
    '_rels/.rels': relationships(['officeDocument', PATHS.workbook]),
    'xl/_rels/workbook.xml.rels': relationships(['worksheet', 'worksheets/sheet1.xml'], ['styles', 'styles.xml']),
    [PATHS.workbook]: `<workbook ${MAIN} xmlns:r="${RELATIONSHIPS}"><bookViews><workbookView/></bookViews>
<sheets><sheet name="${escaped(sheetName)}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    [PATHS.styles]: STYLES,
  };
}

function columnName(index: number): string {
  return (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
}

function cellXml(cell: OutCell, place: string, style: string): string {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'number') return `<c r="${place}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') return cellXml(cell.code, place, CODE_STYLE);
  const space = cell === cell.trim() ? '' : ' xml:space="preserve"';
  return `<c r="${place}"${style} t="inlineStr"><is><t${space}>${escaped(cell)}</t></is></c>`;
}

/** A workbook of one sheet, whose header stays in view. Rows are packed as they come. */
export function workbookWriter(name: string, width: number): RowWriter {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  function open(path: string): ZipDeflate {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    file.push(strToU8('<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n'));
    return file;
  }
  for (const [path, xml] of Object.entries(filesAround(name))) open(path).push(strToU8(xml), true);

  const sheet = open(PATHS.worksheet);
  const columns = Array.from({ length: width }, (_, at) => columnName(at));
  let line = 0;
  let xml = `<worksheet ${MAIN}>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols><col min="1" max="${width}" width="${COLUMN_WIDTH}" customWidth="1"/></cols><sheetData>`;
  return {
    add(row) {
      const style = ++line === 1 ? HEADER_STYLE : '';
      xml += `<row r="${line}">${row.map((cell, at) => cellXml(cell, `${columns[at]}${line}`, style)).join('')}</row>`;
      if (xml.length < CHARACTERS_PER_PIECE) return;
      sheet.push(strToU8(xml));
      xml = '';
    },
    finish() {
      sheet.push(strToU8(`${xml}</sheetData></worksheet>`), true);
      zip.end();
      return pieces;
    },
  };
}
