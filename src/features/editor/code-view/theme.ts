import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';

import type { CodeViewAppearance } from './bridge';

export const FONT_FAMILY = 'JetBrainsMono';

function createHighlightStyle({ colors }: CodeViewAppearance): HighlightStyle {
  const { variableName, propertyName } = tags;
  return HighlightStyle.define([
    { tag: [tags.keyword, tags.processingInstruction, tags.meta], color: colors.violet },
    { tag: [tags.string, tags.attributeValue, tags.inserted], color: colors.success },
    { tag: [tags.number, tags.bool, tags.null, tags.atom, tags.unit], color: colors.teal },
    { tag: [tags.color, tags.regexp, tags.escape, tags.character, tags.url], color: colors.teal },
    { tag: [tags.tagName, tags.angleBracket], color: colors.pink },
    { tag: [variableName, tags.className, tags.labelName], color: colors.orange },
    { tag: [tags.function(variableName), tags.function(propertyName)], color: colors.accent },
    { tag: [propertyName, tags.link], color: colors.accent },
    { tag: tags.attributeName, color: colors.text },
    { tag: tags.typeName, color: colors.teal },
    { tag: tags.comment, color: colors.textSecondary },
    { tag: tags.heading, color: colors.accent, fontWeight: '700' },
    { tag: tags.strong, fontWeight: '700' },
    { tag: tags.emphasis, fontStyle: 'italic' },
    { tag: tags.monospace, color: colors.success },
  ]);
}

/** Colors are six-digit hexadecimal, so two more digits set their opacity. */
function createBaseTheme({ colors, isDark, fontSize }: CodeViewAppearance): Extension {
  const activeLineColor = `${colors.accent}1a`;
  return EditorView.theme(
    {
      '&': {
        height: '100%',
        color: colors.text,
        backgroundColor: colors.surface,
        fontSize: `${fontSize}px`,
        colorScheme: isDark ? 'dark' : 'light',
        textSizeAdjust: '100%',
        '-webkit-text-size-adjust': '100%',
      },
      '&.cm-focused': { outline: 'none' },
      '.cm-scroller': {
        fontFamily: `${FONT_FAMILY}, ui-monospace, monospace`,
        fontVariantLigatures: 'none',
        lineHeight: '1.65',
        overscrollBehavior: 'contain',
      },
      '.cm-content': { padding: '8px 0 48px', caretColor: colors.accent },
      '.cm-line': { padding: '0 16px 0 2px' },
      '.cm-line::selection, .cm-line ::selection': { backgroundColor: `${colors.accent}47` },
      '.cm-gutters': {
        border: 'none',
        color: colors.textSecondary,
        backgroundColor: colors.surface,
      },
      '.cm-lineNumbers .cm-gutterElement': { minWidth: '40px', padding: '0 10px 0 8px' },
      '.cm-activeLine': { backgroundColor: activeLineColor },
      '.cm-activeLineGutter': { backgroundColor: activeLineColor, color: colors.text },
      '&.cm-focused .cm-matchingBracket': {
        backgroundColor: `${colors.accent}38`,
        borderRadius: '3px',
      },
      '&.cm-focused .cm-nonmatchingBracket': { backgroundColor: `${colors.danger}38` },
      '.cm-searchMatch': { backgroundColor: `${colors.warning}33`, borderRadius: '3px' },
      '.cm-searchMatch-selected': {
        backgroundColor: `${colors.warning}47`,
        boxShadow: `0 0 0 1.5px ${colors.warning}`,
      },
      '.cm-specialChar': { color: colors.danger },
      // The app has its own find bar.
      '.cm-panels': { display: 'none' },
    },
    { dark: isDark },
  );
}

export function createTheme(appearance: CodeViewAppearance): Extension {
  return [
    createBaseTheme(appearance),
    syntaxHighlighting(createHighlightStyle(appearance)),
    appearance.isWrapped ? EditorView.lineWrapping : [],
  ];
}
