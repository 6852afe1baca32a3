import { cssLanguage } from '@codemirror/lang-css';
import { html } from '@codemirror/lang-html';
import {
  javascriptLanguage,
  jsxLanguage,
  tsxLanguage,
  typescriptLanguage,
} from '@codemirror/lang-javascript';
import { markdownLanguage } from '@codemirror/lang-markdown';
import { php } from '@codemirror/lang-php';
import { xmlLanguage } from '@codemirror/lang-xml';
import { StreamLanguage, type Language, type StreamParser } from '@codemirror/language';
import { css, less, sCSS } from '@codemirror/legacy-modes/mode/css';
import { javascript, json, typescript } from '@codemirror/legacy-modes/mode/javascript';
import { nginx } from '@codemirror/legacy-modes/mode/nginx';
import { perl } from '@codemirror/legacy-modes/mode/perl';
import { properties } from '@codemirror/legacy-modes/mode/properties';
import { python } from '@codemirror/legacy-modes/mode/python';
import { ruby } from '@codemirror/legacy-modes/mode/ruby';
import { shell } from '@codemirror/legacy-modes/mode/shell';
import { mySQL } from '@codemirror/legacy-modes/mode/sql';
import { toml } from '@codemirror/legacy-modes/mode/toml';
import { vbScriptASP } from '@codemirror/legacy-modes/mode/vbscript';
import { yaml } from '@codemirror/legacy-modes/mode/yaml';
import type { Extension } from '@codemirror/state';
import { tags } from '@lezer/highlight';

import { apacheMode, aspMode, phpMode } from './stream-modes';

// Every language is imported statically: `import()` breaks the export of a DOM component.

/**
 * A grammar parses from the start of the text, which in a longer one takes up to 20 ms of every
 * keystroke. A stream mode starts near the visible lines.
 */
const MAX_GRAMMAR_TEXT_LENGTH = 300_000;

interface LanguageEntry {
  namePattern: RegExp;
  grammar?: Language;
  streamMode?: StreamParser<unknown>;
}

const htmlLanguage = html().language;
const phpLanguage = php({ baseLanguage: htmlLanguage }).language;
const settingsMode = { ...properties, tokenTable: { def: tags.keyword, quote: tags.string } };

/** The first entry that matches the file's name wins. */
const LANGUAGES: LanguageEntry[] = [
  { namePattern: /\.(php\d?|phtml|inc)$/i, grammar: phpLanguage, streamMode: phpMode },
  {
    namePattern: /\.([sx]?html?|twig|tpl|vue|svelte)$/i,
    grammar: htmlLanguage,
    streamMode: phpMode,
  },
  { namePattern: /\.(xml|svg|xslt?|rss|config)$/i, grammar: xmlLanguage, streamMode: phpMode },
  { namePattern: /\.css$/i, grammar: cssLanguage, streamMode: css },
  { namePattern: /\.s[ac]ss$/i, streamMode: sCSS },
  { namePattern: /\.less$/i, streamMode: less },
  { namePattern: /\.[cm]?js$/i, grammar: javascriptLanguage, streamMode: javascript },
  { namePattern: /\.jsx$/i, grammar: jsxLanguage, streamMode: javascript },
  { namePattern: /\.[cm]?ts$/i, grammar: typescriptLanguage, streamMode: typescript },
  { namePattern: /\.tsx$/i, grammar: tsxLanguage, streamMode: typescript },
  { namePattern: /\.(json|map|webmanifest)$|^composer\.lock$/i, streamMode: json },
  { namePattern: /\.(aspx?|ascx|asa|cshtml)$/i, streamMode: aspMode },
  { namePattern: /\.vbs$/i, streamMode: vbScriptASP },
  { namePattern: /\.(md|markdown)$/i, grammar: markdownLanguage },
  { namePattern: /\.ya?ml$/i, streamMode: yaml },
  { namePattern: /\.sql$/i, streamMode: mySQL },
  { namePattern: /\.py$/i, streamMode: python },
  { namePattern: /\.rb$/i, streamMode: ruby },
  { namePattern: /\.(pl|cgi)$/i, streamMode: perl },
  { namePattern: /\.((ba|z)?sh|(ba|z)shrc|(bash_)?profile)$/i, streamMode: shell },
  { namePattern: /\.toml$/i, streamMode: toml },
  { namePattern: /\.(ini|env|cnf|cfg|properties)$|^\.env\./i, streamMode: settingsMode },
  { namePattern: /\.htaccess$|^(httpd|apache).*\.conf$/i, streamMode: apacheMode },
  { namePattern: /\.(conf|nginx)$/i, streamMode: nginx },
];

export function getLanguage(fileName: string, textLength: number): Extension {
  const { grammar, streamMode } = LANGUAGES.find((it) => it.namePattern.test(fileName)) ?? {};
  if (grammar && textLength <= MAX_GRAMMAR_TEXT_LENGTH) return grammar;
  return streamMode ? StreamLanguage.define(streamMode) : [];
}
