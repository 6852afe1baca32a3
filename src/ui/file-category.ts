const EXTENSIONS_BY_CATEGORY = {
  code: 'html htm xhtml shtml css scss sass less js mjs cjs jsx ts tsx json map webmanifest php phtml inc asp aspx ascx cshtml vbs xml xsl svg rss twig tpl vue svelte py rb pl cgi sh bash zsh sql md markdown yml yaml',
  config: 'htaccess htpasswd env ini conf cnf cfg config toml properties lock gitignore',
  text: 'txt text po pot srt vtt',
  log: 'log out err',
  image: 'jpg jpeg png gif webp avif heic heif bmp ico tif tiff',
  pdf: 'pdf',
  document: 'docx doc odt rtf pages',
  spreadsheet: 'xlsx xlsm xls ods csv tsv numbers',
  presentation: 'pptx ppt odp key',
  video: 'mp4 m4v mov webm mkv avi 3gp',
  audio: 'mp3 m4a aac wav flac ogg opus aiff',
  archive: 'zip gz tgz tar bz2 xz 7z rar',
  binary: 'woff woff2 ttf otf eot exe dll so bin dmg iso psd sqlite db mo wasm apk',
};

export type FileCategory = keyof typeof EXTENSIONS_BY_CATEGORY | 'unknown';

const CATEGORY_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_CATEGORY).flatMap(([category, extensions]) =>
    extensions.split(' ').map((extension) => [extension, category as FileCategory]),
  ),
);

/** Matches `error_log` and rotated names such as `access.log.1`. */
const LOG_NAME_PATTERN = /[._-]log([.-]\d+)?$/i;

/** Returns the lower-case text after the last dot, which for `.htaccess` is `htaccess`. */
export function getExtension(name: string): string {
  const dotIndex = name.lastIndexOf('.');
  return dotIndex === -1 ? '' : name.slice(dotIndex + 1).toLowerCase();
}

export function getFileCategory(name: string): FileCategory {
  if (LOG_NAME_PATTERN.test(name)) return 'log';
  const fallback = name.startsWith('.') ? 'config' : 'unknown';
  return CATEGORY_BY_EXTENSION.get(getExtension(name)) ?? fallback;
}
