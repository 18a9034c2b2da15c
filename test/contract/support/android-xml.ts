import { XML } from 'expo/config-plugins';

/** An element as xml2js parses it: attributes under `$`, and a list of children under each tag name. */
export type XmlElement = { $: Record<string, string> } & Record<string, unknown>;

export async function readRootElement(filePath: string): Promise<XmlElement> {
  return Object.values(await XML.readXMLAsync({ path: filePath }))[0] as XmlElement;
}

/** Returns the elements at a path of tag names below `element`. */
export function findElements(element: XmlElement, ...tagNames: string[]): XmlElement[] {
  return tagNames.reduce(
    (parents, tagName) => parents.flatMap((parent) => (parent[tagName] as XmlElement[] | undefined) ?? []),
    [element],
  );
}

export function findNames(element: XmlElement, ...tagNames: string[]): string[] {
  return findElements(element, ...tagNames).map(({ $ }) => $['android:name']!);
}
