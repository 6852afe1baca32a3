import { CELL_PADDING } from './grid-layout';

export interface GridColors {
  surface: string;
  background: string;
  separator: string;
  text: string;
  textSecondary: string;
  accent: string;
}

export function getGridStyles(colors: GridColors, fontSize: number, rowHeight: number): string {
  return `
.sheet { position: absolute; inset: 0; isolation: isolate; overflow: auto; overscroll-behavior: none;
  background: ${colors.surface}; color: ${colors.text};
  font: ${fontSize}px/${rowHeight - 1}px -apple-system, 'Segoe UI', Roboto, sans-serif;
  font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent; -webkit-user-select: none; user-select: none; }
.sheet-body { position: relative; min-width: 100%; }
.sheet-row { position: absolute; left: 0; right: 0; height: ${rowHeight}px;
  box-sizing: border-box; border-bottom: 1px solid ${colors.separator}; }
.sheet-head { position: sticky; top: 0; z-index: 3; background: ${colors.background}; }
.sheet-cell { position: absolute; top: 0; height: 100%; box-sizing: border-box;
  padding: 0 ${CELL_PADDING}px; border-right: 1px solid ${colors.separator};
  overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.sheet-number { text-align: right; }
.sheet-overflow { z-index: 1; background: ${colors.surface}; }
.sheet-label { color: ${colors.textSecondary}; font-size: ${fontSize - 2}px; font-weight: 500;
  text-align: center; background: ${colors.background}; }
.sheet-corner { position: sticky; left: 0; z-index: 2; padding: 0; }
.sheet-cell[aria-selected='true'] { box-shadow: inset 0 0 0 2px ${colors.accent}; border-radius: 3px; }
`;
}
