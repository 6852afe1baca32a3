import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  /** The element's own text, without that of its children. Not trimmed. */
  text: string;
  children: XmlElement[];
}

/** The parser's ordered form: the element's name or `#text` as a key, and attributes under `:@`. */
type OrderedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  // Also enables numeric character references.
  htmlEntities: true,
});

function createElement(name: string, nodes: OrderedNode[], attributes: unknown = {}): XmlElement {
  const element = { name, attributes, text: '', children: [] } as XmlElement;
  for (const { ':@': childAttributes, ...node } of nodes) {
    const [[key, content]] = Object.entries(node);
    if (key === '#text') element.text += content as string;
    else element.children.push(createElement(key, content as OrderedNode[], childAttributes));
  }
  return element;
}

/** Returns the document, whose children include the root element. Throws for malformed XML. */
export function parseXml(text: string): XmlElement {
  return createElement('', parser.parse(text.trimStart(), true) as OrderedNode[]);
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}
