import { readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';

export const ANDROID_SRC = 'android/app/src';
export const ANDROID_RES = `${ANDROID_SRC}/main/res`;
export const IOS_APP = 'ios/Citelamp';

export const readText = path => readFileSync(path, 'utf8');
export const readPlist = path => plist.parse(readText(path));

/** Each element of this tag, as its attributes with its text and its parent's tag. */
export function readElements(path, tag) {
  const xml = new DOMParser().parseFromString(readText(path), 'text/xml');
  return Array.from(xml.getElementsByTagName(tag), element => ({
    ...Object.fromEntries(
      Array.from(element.attributes, ({ name, value }) => [name, value]),
    ),
    text: element.textContent,
    parent: element.parentNode.nodeName,
  }));
}
