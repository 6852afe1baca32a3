import { redoDepth, undoDepth } from '@codemirror/commands';
import { Compartment, type EditorState, type Extension, type StateEffect } from '@codemirror/state';
import { EditorView, keymap, type ViewUpdate } from '@codemirror/view';

import type {
  CodeViewAppearance,
  CodeViewCallbacks,
  CodeViewCommand,
  CodeViewEvent,
  SearchOptions,
} from './bridge';
import { createKeyBindings, runCommand } from './commands';
import { createEditorState, createEmptyState, getViewState } from './editor-state';
import { applySearchOptions, getSearchResult, selectNearestMatch } from './search';
import { createTheme } from './theme';

const VIEW_STATE_DELAY_MS = 600;
const SEARCH_DELAY_MS = 100;
/** Fast scrolling applies to a document of more screens than this. */
const MIN_FAST_SCROLL_PAGE_COUNT = 2;

interface ViewBuffer {
  id: string;
  state: EditorState;
  revision: number;
  scrollEffect: StateEffect<unknown>;
}

/** One CodeMirror view for all tabs. It never writes the app's text back into a shown buffer. */
export class ViewController {
  private readonly view: EditorView;
  private readonly buffers = new Map<string, ViewBuffer>();
  private readonly themeCompartment = new Compartment();
  private readonly resizeObserver = new ResizeObserver(() => this.handleResize());
  private theme: Extension = [];
  private searchOptions: SearchOptions | null = null;
  private requestedBufferId: string | null = null;
  private shownBuffer: ViewBuffer | undefined;
  private viewStateTimer: number | undefined;
  private searchTimer: number | undefined;

  constructor(
    parent: HTMLElement,
    private readonly callbacks: CodeViewCallbacks,
  ) {
    this.view = new EditorView({ parent, state: createEmptyState() });
    this.view.scrollDOM.addEventListener('scroll', () => {
      this.sendScrollPosition();
      this.scheduleViewState();
    });
    this.resizeObserver.observe(parent);
  }

  async showBuffer(bufferId: string | null): Promise<void> {
    this.requestedBufferId = bufferId;
    this.hideBuffer();
    if (bufferId === null) return;
    const buffer = this.buffers.get(bufferId) ?? (await this.loadBuffer(bufferId));
    if (!buffer || this.requestedBufferId !== bufferId || this.shownBuffer) return;
    this.buffers.set(bufferId, buffer);
    this.view.setState(buffer.state);
    this.shownBuffer = buffer;
    this.view.dispatch({
      effects: [this.themeCompartment.reconfigure(this.theme), buffer.scrollEffect],
    });
    applySearchOptions(this.view, this.searchOptions);
    this.sendCursorStatus();
    this.scheduleSearchResult();
  }

  retainBuffers(bufferIds: string[]): void {
    for (const id of this.buffers.keys()) if (!bufferIds.includes(id)) this.buffers.delete(id);
  }

  setAppearance(appearance: CodeViewAppearance): void {
    this.theme = createTheme(appearance);
    this.view.dispatch({ effects: this.themeCompartment.reconfigure(this.theme) });
  }

  setSearchOptions(options: SearchOptions | null): void {
    const isReplacementChange = options?.replacement !== (this.searchOptions?.replacement ?? '');
    this.searchOptions = options;
    if (!this.shownBuffer) return;
    applySearchOptions(this.view, options);
    if (options && !isReplacementChange) selectNearestMatch(this.view);
    this.scheduleSearchResult();
  }

  runCommand(command: CodeViewCommand): void {
    if (this.shownBuffer) runCommand(this.view, command, this.sendEvent);
  }

  requestMeasure(): void {
    this.view.requestMeasure();
  }

  destroy(): void {
    this.sendViewState();
    window.clearTimeout(this.searchTimer);
    this.requestedBufferId = null;
    this.shownBuffer = undefined;
    this.resizeObserver.disconnect();
    this.view.destroy();
  }

  private readonly sendEvent = (event: CodeViewEvent): void => void this.callbacks.onEvent(event);

  private async loadBuffer(id: string): Promise<ViewBuffer | undefined> {
    const content = await this.callbacks.loadBuffer(id);
    if (!content) return undefined;
    const state = createEditorState(content, [
      this.themeCompartment.of(this.theme),
      keymap.of(createKeyBindings(this.sendEvent)),
      EditorView.updateListener.of((update) => this.handleUpdate(update)),
    ]);
    const topOffset = Math.min(content.viewState?.topOffset ?? 0, state.doc.length);
    const scrollEffect = EditorView.scrollIntoView(topOffset, { y: 'start', yMargin: 8 });
    return { id, state, revision: content.revision, scrollEffect };
  }

  /** Leaves a view that takes no input, so that no keystroke goes to a buffer that is not shown. */
  private hideBuffer(): void {
    if (!this.shownBuffer) return;
    this.sendViewState();
    this.shownBuffer.scrollEffect = this.view.scrollSnapshot();
    this.shownBuffer = undefined;
    this.view.setState(createEmptyState());
  }

  private handleUpdate(update: ViewUpdate): void {
    const buffer = this.shownBuffer;
    if (!buffer) return;
    buffer.state = update.state;
    if (update.docChanged) void this.sendEdit(buffer, update.changes.toJSON());
    if (update.geometryChanged) this.sendScrollPosition();
    if (!update.docChanged && !update.selectionSet && !update.focusChanged) return;
    this.sendCursorStatus();
    this.scheduleSearchResult();
    this.scheduleViewState();
  }

  /** The keyboard shrinks the view, which must then scroll to the cursor. */
  private handleResize(): void {
    if (!this.view.hasFocus) return;
    const { head } = this.view.state.selection.main;
    this.view.dispatch({ effects: EditorView.scrollIntoView(head, { yMargin: 24 }) });
  }

  private async sendEdit(buffer: ViewBuffer, changes: unknown): Promise<void> {
    buffer.revision += 1;
    if (await this.callbacks.onEdit(buffer.id, { revision: buffer.revision, changes })) return;
    const text = buffer.state.doc.toString();
    await this.callbacks.onEdit(buffer.id, { revision: buffer.revision, text });
  }

  private sendCursorStatus(): void {
    const { state, hasFocus } = this.view;
    const { head } = state.selection.main;
    const line = state.doc.lineAt(head);
    const cursor = {
      lineNumber: line.number,
      columnNumber: head - line.from + 1,
      lineCount: state.doc.lines,
      canUndo: undoDepth(state) > 0,
      canRedo: redoDepth(state) > 0,
      hasFocus,
    };
    this.sendEvent({ type: 'cursor', cursor });
  }

  private sendScrollPosition(): void {
    this.view.requestMeasure({
      key: this,
      read: ({ scrollDOM: { scrollTop, scrollHeight, clientHeight } }) => {
        const isLong = scrollHeight > clientHeight * MIN_FAST_SCROLL_PAGE_COUNT;
        const fraction = isLong ? scrollTop / (scrollHeight - clientHeight) : null;
        this.sendEvent({ type: 'scroll', fraction });
      },
    });
  }

  private scheduleSearchResult(): void {
    window.clearTimeout(this.searchTimer);
    if (!this.searchOptions) return;
    this.searchTimer = window.setTimeout(() => {
      if (!this.shownBuffer) return;
      this.sendEvent({ type: 'search', result: getSearchResult(this.view.state) });
    }, SEARCH_DELAY_MS);
  }

  private scheduleViewState(): void {
    window.clearTimeout(this.viewStateTimer);
    this.viewStateTimer = window.setTimeout(() => this.sendViewState(), VIEW_STATE_DELAY_MS);
  }

  private sendViewState(): void {
    window.clearTimeout(this.viewStateTimer);
    const buffer = this.shownBuffer;
    if (!buffer) return;
    void this.callbacks.onViewState(buffer.id, buffer.revision, getViewState(this.view));
  }
}
