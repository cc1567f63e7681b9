// Lays a record out as a page of HTML for printing. Every value is written as text.
import { COLORS } from '../constants/theme';

const asText = (value) => String(value).replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
const tag = (name, value) => (value ? `<${name}>${asText(value)}</${name}>` : '');

const STYLE = `
  @page { margin: 18mm }
  body { font: 11pt/1.4 system-ui, sans-serif; color: ${COLORS.text} }
  h1 { margin: 0; font-size: 20pt }
  h2 { margin: 18pt 0 0; padding-bottom: 4pt; font-size: 12pt; border-bottom: 2px solid }
  p, footer, th { color: ${COLORS.textOnMuted} }
  p { margin: 2pt 0 0 }
  footer { margin-top: 18pt; font-size: 9pt }
  section { break-inside: avoid }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 4pt 0; text-align: left; vertical-align: top; border-bottom: 1px solid ${COLORS.border} }
  th { width: 34%; font-weight: 400 }
  td { white-space: pre-wrap; overflow-wrap: anywhere }`;

function sectionOf({ title, rows }) {
  const lines = rows
    .filter(([, value]) => value || value === 0)
    .map(([label, value]) => `<tr>${tag('th', label)}<td>${asText(value)}</td></tr>`);
  return lines.length
    ? `<section>${tag('h2', title)}<table>${lines.join('')}</table></section>`
    : '';
}

/** A section is `{ title, rows }`, and a row is `[label, value]`. Rows with no value are left out. */
export const recordPage = ({ title, subtitle, sections, footer }) =>
  `<!doctype html><html lang="en-AU"><meta charset="utf-8">${tag('title', title)}<style>${STYLE}</style>
${tag('h1', title)}${tag('p', subtitle)}${sections.map(sectionOf).join('')}${tag('footer', footer)}</html>`;
