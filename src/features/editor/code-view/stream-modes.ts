import { simpleMode } from '@codemirror/legacy-modes/mode/simple-mode';

// CodeMirror has no stream mode for these formats.

const VBSCRIPT_KEYWORDS =
  'and|byref|byval|call|case|class|const|dim|do|each|else|elseif|end|error|exit|false|for|function|if|in|is|loop|mod|new|next|not|nothing|on|option|or|private|public|redim|resume|select|set|step|sub|then|to|true|until|wend|while|with';

const PHP_KEYWORDS =
  'array|as|break|case|catch|class|const|continue|echo|else|elseif|endforeach|endif|extends|false|for|foreach|function|if|include|namespace|new|null|private|protected|public|require|return|static|switch|throw|true|try|use|while';

/** Apache's configuration syntax, which `.htaccess` uses. */
export const apacheMode = simpleMode({
  start: [
    { regex: /\s*#.*/, sol: true, token: 'comment' },
    { regex: /\s*<\/?\w+/, sol: true, token: 'tagName' },
    { regex: /\s*[a-z]\w*/i, sol: true, token: 'keyword' },
    { regex: />\s*$/, token: 'tagName' },
    { regex: /"(?:[^\\"]|\\.)*"?/, token: 'string' },
    { regex: /[%$]\{[^}]*\}|[%$]\d/, token: 'variableName.special' },
    { regex: /\[[^\s\]]+\]\s*$/, token: 'attributeName' },
    { regex: /(?:on|off|\d+)\b/i, token: 'number' },
    { regex: /\w+/, token: null },
  ],
});

type Rules = Parameters<typeof simpleMode>[0]['start'];

/** HTML with a script between `openPattern` and `closePattern`. */
function createTemplateMode(openPattern: RegExp, closePattern: RegExp, scriptRules: Rules) {
  const openRule = { regex: openPattern, token: 'processingInstruction', push: 'script' };
  return simpleMode({
    start: [
      openRule,
      { regex: /<!--.*?-->/, token: 'comment' },
      { regex: /<[/!]?[\w:-]+/, token: 'tagName', push: 'tag' },
      { regex: /[^<]+/, token: null },
    ],
    tag: [
      openRule,
      { regex: /\/?>/, token: 'tagName', pop: true },
      { regex: /"[^"<]*"|'[^'<]*'/, token: 'string' },
    ],
    script: [
      { regex: closePattern, token: 'processingInstruction', pop: true },
      ...scriptRules,
      { regex: /\d+(?:\.\d+)?/, token: 'number' },
      { regex: /\w+(?=\()/, token: 'variableName.function' },
      { regex: /\w+/, token: null },
    ],
  });
}

export const aspMode = createTemplateMode(/<%[=@]?/, /%>/, [
  { regex: /'.*?(?=%>|$)/, token: 'comment' },
  { regex: /"[^"]*"?/, token: 'string' },
  { regex: new RegExp(`(?:${VBSCRIPT_KEYWORDS})\\b`, 'i'), token: 'keyword' },
]);

export const phpMode = createTemplateMode(/<\?(?:php|=)/, /\?>/, [
  { regex: /(?:\/\/|#|\/\*).*?(?=\?>|$)/, token: 'comment' },
  { regex: /\s*\*.*/, sol: true, token: 'comment' },
  { regex: /"(?:[^\\"]|\\.)*"?|'(?:[^\\']|\\.)*'?/, token: 'string' },
  { regex: /\$\w+/, token: 'variableName' },
  { regex: new RegExp(`(?:${PHP_KEYWORDS})\\b`), token: 'keyword' },
]);
