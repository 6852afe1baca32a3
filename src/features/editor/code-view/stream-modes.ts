import { simpleMode } from '@codemirror/legacy-modes/mode/simple-mode';

// CodeMirror has no mode for these two formats.

const VBSCRIPT_KEYWORDS =
  'and|byref|byval|call|case|class|const|dim|do|each|else|elseif|end|error|exit|false|for|function|if|in|is|loop|mod|new|next|not|nothing|on|option|or|private|public|redim|resume|select|set|step|sub|then|to|true|until|wend|while|with';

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

/** HTML with VBScript between `<%` and `%>`. */
export const aspMode = simpleMode({
  start: [
    { regex: /<%[=@]?/, token: 'processingInstruction', push: 'script' },
    { regex: /<!--.*?-->/, token: 'comment' },
    { regex: /<[/!]?[\w:-]+/, token: 'tagName', push: 'tag' },
  ],
  tag: [
    { regex: /<%[=@]?/, token: 'processingInstruction', push: 'script' },
    { regex: /\/?>/, token: 'tagName', pop: true },
    { regex: /"[^"<]*"|'[^'<]*'/, token: 'string' },
  ],
  script: [
    { regex: /%>/, token: 'processingInstruction', pop: true },
    { regex: /'.*?(?=%>|$)/, token: 'comment' },
    { regex: /"[^"]*"?/, token: 'string' },
    { regex: new RegExp(`(?:${VBSCRIPT_KEYWORDS})\\b`, 'i'), token: 'keyword' },
    { regex: /\d+(?:\.\d+)?/, token: 'number' },
    { regex: /\w+(?=\()/, token: 'variableName.function' },
    { regex: /\w+/, token: null },
  ],
});
