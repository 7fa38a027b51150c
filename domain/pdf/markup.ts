export function escaped(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

type Attributes = Record<string, string | number>;

/** An HTML or SVG element. `content` is markup, so text goes through `escaped` first. */
export function element(name: string, attributes: Attributes, ...content: string[]): string {
  let opening = name;
  for (const [key, value] of Object.entries(attributes)) {
    opening += ` ${key}="${typeof value === 'number' ? Math.round(value * 100) / 100 : escaped(value)}"`;
  }
  return `<${opening}>${content.join('')}</${name}>`;
}
