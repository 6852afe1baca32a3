import { css } from '@codemirror/lang-css';
import { html } from '@codemirror/lang-html';
import { javascript } from '@codemirror/lang-javascript';
import { markdown } from '@codemirror/lang-markdown';
import { php } from '@codemirror/lang-php';
import { xml } from '@codemirror/lang-xml';
import { StreamLanguage } from '@codemirror/language';
import { less, sCSS } from '@codemirror/legacy-modes/mode/css';
import { json } from '@codemirror/legacy-modes/mode/javascript';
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

import { apacheMode, aspMode } from './stream-modes';

// Every language is imported statically: `import()` breaks the export of a DOM component.

const settingsMode = { ...properties, tokenTable: { def: tags.keyword, quote: tags.string } };

/** The first pattern that matches the file's name wins. */
const LANGUAGES: [RegExp, () => Extension][] = [
  [/\.(php\d?|phtml|inc)$/i, () => php({ baseLanguage: html({ autoCloseTags: false }).language })],
  [/\.([sx]?html?|twig|tpl|vue|svelte|cshtml)$/i, () => html({ autoCloseTags: false })],
  [/\.css$/i, () => css()],
  [/\.s[ac]ss$/i, () => StreamLanguage.define(sCSS)],
  [/\.less$/i, () => StreamLanguage.define(less)],
  [/\.[cm]?jsx?$/i, () => javascript({ jsx: true }).language],
  [/\.[cm]?ts$/i, () => javascript({ typescript: true }).language],
  [/\.tsx$/i, () => javascript({ typescript: true, jsx: true }).language],
  [/(\.(json|map|webmanifest)|^composer\.lock)$/i, () => StreamLanguage.define(json)],
  [/\.(aspx?|ascx|asa)$/i, () => StreamLanguage.define(aspMode)],
  [/\.vbs$/i, () => StreamLanguage.define(vbScriptASP)],
  [/\.(xml|svg|xslt?|rss|atom|config|plist)$/i, () => xml({ autoCloseTags: false })],
  [/\.(md|markdown)$/i, () => markdown({ completeHTMLTags: false }).language],
  [/\.ya?ml$/i, () => StreamLanguage.define(yaml)],
  [/\.sql$/i, () => StreamLanguage.define(mySQL)],
  [/\.py$/i, () => StreamLanguage.define(python)],
  [/\.rb$/i, () => StreamLanguage.define(ruby)],
  [/\.(pl|cgi)$/i, () => StreamLanguage.define(perl)],
  [/\.((ba|z)?sh|(ba|z)shrc|(bash_)?profile)$/i, () => StreamLanguage.define(shell)],
  [/\.toml$/i, () => StreamLanguage.define(toml)],
  [/\.(ini|env|cnf|cfg|properties)$|^\.env\./i, () => StreamLanguage.define(settingsMode)],
  [/\.htaccess$|^(httpd|apache2?).*\.conf$/i, () => StreamLanguage.define(apacheMode)],
  [/\.(conf|nginx)$/i, () => StreamLanguage.define(nginx)],
];

export function getLanguage(fileName: string): Extension {
  return LANGUAGES.find(([pattern]) => pattern.test(fileName))?.[1]() ?? [];
}
