import type { Page } from '@playwright/test';
import JSZip from 'jszip';

import { startHttpServer } from '../../dev/http-server';
import { readFixture } from '../support/viewer-files';

const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SCRIPT = "top.document.title='script ran'";
const REQUEST_DELAY_MS = 500;

/** Starts a loopback server. `close` resolves with the paths that were requested from it. */
export async function startRequestLog() {
  const paths: string[] = [];
  const server = await startHttpServer(0, (request, response) => {
    paths.push(request.url!);
    response.end();
  });
  return {
    url: `http://127.0.0.1:${server.port}`,
    async close(page: Page) {
      await page.waitForTimeout(REQUEST_DELAY_MS);
      await server.close();
      return paths;
    },
  };
}

function createRelationship(id: string, type: string, target: string, mode = 'External') {
  return `<Relationship Id="${id}" Type="${RELATIONSHIP_TYPES}/${type}" Target="${target}" TargetMode="${mode}"/>`;
}

function createExternalRelationships(serverUrl: string) {
  return [
    createRelationship('web', 'hyperlink', `${serverUrl}/link`),
    createRelationship('script', 'hyperlink', `javascript:void(${SCRIPT})`),
    createRelationship('picture', 'image', `${serverUrl}/picture.png`),
  ].join('');
}

async function replaceInPart(zip: JSZip, name: string, pattern: string | RegExp, text: string) {
  const xml = await zip.file(name)!.async('string');
  const changedXml = xml.replace(pattern, text);
  if (changedXml === xml) throw new Error(`${name} does not contain ${pattern}`);
  zip.file(name, changedXml);
}

/** Has a script link, a web link, a linked picture, an HTML chunk and a style that loads a URL. */
export async function createHostileDocument(serverUrl: string) {
  const zip = await JSZip.loadAsync(readFixture('menu.docx'));
  const createLink = (id: string, text: string) =>
    `<w:p><w:hyperlink r:id="${id}"><w:r><w:t>${text}</w:t></w:r></w:hyperlink></w:p>`;
  const body = `${createLink('script', 'Script link')}${createLink('web', 'Web link')}<w:altChunk r:id="chunk"/>`;
  const relationships =
    createExternalRelationships(serverUrl) +
    createRelationship('chunk', 'aFChunk', 'chunk.html', 'Internal');
  const injectedStyle = `000;} section { background-image: url(${serverUrl}/style.png) !important } i {`;
  const style = `<w:style w:type="paragraph" w:styleId="Injected"><w:rPr><w:color w:val="${injectedStyle}"/></w:rPr></w:style>`;
  zip.file('word/chunk.html', `<script>${SCRIPT}</script><img src="${serverUrl}/chunk.png">`);
  await replaceInPart(zip, 'word/document.xml', '<w:body>', `$&${body}`);
  await replaceInPart(
    zip,
    'word/document.xml',
    /r:embed="\w+"/,
    'r:embed="picture" r:link="picture"',
  );
  await replaceInPart(zip, 'word/styles.xml', '</w:styles>', `${style}$&`);
  await replaceInPart(
    zip,
    'word/_rels/document.xml.rels',
    '</Relationships>',
    `${relationships}$&`,
  );
  return zip.generateAsync({ type: 'nodebuffer' });
}

/** Has a script link, a web link and a linked picture on its first slide. */
export async function createHostileSlides(serverUrl: string) {
  const zip = await JSZip.loadAsync(readFixture('review.pptx'));
  const createLink = (id: string, text: string) =>
    `<a:r><a:rPr sz="3200"><a:hlinkClick r:id="${id}"/></a:rPr><a:t>${text}</a:t></a:r>`;
  const links = createLink('script', 'Script link') + createLink('web', 'Web link');
  const relationships = createExternalRelationships(serverUrl);
  await replaceInPart(zip, 'ppt/slides/slide1.xml', /<a:r>.*?<\/a:r>/s, links);
  await replaceInPart(zip, 'ppt/slides/slide1.xml', /r:embed="\w+"/, 'r:link="picture"');
  await replaceInPart(
    zip,
    'ppt/slides/_rels/slide1.xml.rels',
    '</Relationships>',
    `${relationships}$&`,
  );
  return zip.generateAsync({ type: 'nodebuffer' });
}
