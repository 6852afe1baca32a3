import { ensureSyntaxTree } from '@codemirror/language';
import { EditorState } from '@codemirror/state';
import { classHighlighter, highlightTree } from '@lezer/highlight';

import { getLanguage } from './languages';

function getHighlightedTokens(fileName, text, textLength = text.length) {
  const state = EditorState.create({ doc: text, extensions: getLanguage(fileName, textLength) });
  const tokens = [];
  const tree = ensureSyntaxTree(state, text.length, 30_000);
  highlightTree(tree, classHighlighter, (from, to) => tokens.push(text.slice(from, to)));
  return tokens;
}

test.each([
  ['index.html', '<p>a</p><script>return</script>', 'return'],
  ['site.css', '/* note */ a {}', '/* note */'],
  ['site.scss', '$color: red;', '$color'],
  ['app.js', 'const a = 1;', 'const'],
  ['app.ts', 'interface A {}', 'interface'],
  ['data.json', '[true]', 'true'],
  ['INDEX.PHP', '<p><?php echo $a ?></p>', '$a'],
  ['default.asp', '<% Dim total %>', 'Dim'],
  ['feed.xml', '<!-- note --><a/>', '<!-- note -->'],
  ['logo.svg', '<path d="M0"/>', '"M0"'],
  ['README.md', 'a *b*', 'b'],
  ['ci.yml', 'a: 1 # note', '# note'],
  ['dump.sql', 'SELECT 1', 'SELECT'],
  ['app.py', 'def run(): pass', 'def'],
  ['deploy.sh', 'echo $HOME', '$HOME'],
  ['php.ini', '; note', '; note'],
  ['.env.local', 'KEY=value', 'KEY'],
  ['nginx.conf', 'server { listen 80; }', 'listen'],
  ['.htaccess', 'RewriteEngine On', 'RewriteEngine'],
])('%s is highlighted in its language', (fileName, text, expectedToken) => {
  expect(getHighlightedTokens(fileName, text)).toContain(expectedToken);
});

test('a large PHP file is still highlighted', () => {
  expect(getHighlightedTokens('a.php', '<p><?= $title ?></p>', 5_000_000)).toContain('$title');
});
