import { getBaseName } from '@engine';

import { useConnections } from '@/features/connections';
import { documentsTable } from '@/store/schema/editor';
import { showToast, useDialogs } from '@/ui';

import { getRemoteTarget } from '../documents/document-rows';
import { getDocument, getDocumentState } from '../documents/editor-context';
import type { HealthCheck } from '../documents/health-check';
import { changeEncoding, discardDraft, discardUnsentEdits } from '../documents/load-document';
import type { Replacement } from '../documents/replace-remote-file';
import { undoUpload } from '../documents/restore-version';
import type { SavedCopy } from '../documents/save-copy';
import { saveDocument } from '../documents/save-document';
import { selectTab } from '../documents/tabs';
import { uploadDocument } from '../documents/upload-document';
import { getProblem } from '../editor-error';
import * as questions from '../sheets/questions';
import { useEditor } from '../use-editor';
import { useEditorErrorToast } from '../use-editor-error-toast';
import type { ViewLink } from './view-link';

/** Each action takes a document's ID, reports its own failure, and never rejects. */
export interface DocumentActions {
  saveEdits: (id: string) => Promise<unknown>;
  uploadEdits: (id: string) => Promise<unknown>;
  discardEdits: (id: string) => Promise<unknown>;
  chooseEncoding: (id: string) => Promise<unknown>;
  /** Asks about a draft. Resolves with true when the document has none left and can close. */
  settleDraft: (id: string) => Promise<boolean | undefined>;
}

function reportCopy({ name, location }: SavedCopy): void {
  const message = location === 'server' ? 'It is beside the original.' : 'It is in Local Files.';
  showToast({ tone: 'success', title: `Saved as ${name}`, message });
}

export function useDocumentActions(link: ViewLink): DocumentActions {
  const context = useEditor();
  const dialogs = useDialogs();
  const connections = useConnections();
  const showError = useEditorErrorToast();
  const getFileName = (id: string) => getBaseName(getDocument(context, id).path);

  async function reportError(id: string, error: unknown) {
    const problem = getProblem(error);
    if (problem?.code !== 'unencodable') {
      const row = context.store.getRow(documentsTable, id);
      return showError(error, (row && getRemoteTarget(context, row))?.bookmarkId);
    }
    await selectTab(context, id);
    if (await questions.reportUnencodable(dialogs, problem)) {
      link.runCommand({ type: 'goToLine', lineNumber: problem.lineNumber });
    }
  }

  function withErrorReport<Result>(action: (id: string) => Promise<Result>) {
    return (id: string) =>
      action(id).catch((error) => reportError(id, error).then(() => undefined));
  }

  async function saveEdits(id: string) {
    const result = await saveDocument(context, id);
    if (result.outcome === 'copied') reportCopy(result.copy);
    if (result.outcome === 'saved') showToast({ tone: 'success', title: 'Saved on this device' });
    return result.outcome !== 'cancelled';
  }

  async function revertUpload(id: string, { target, hash, previousVersion }: Replacement) {
    if (!previousVersion) return;
    const fileName = getBaseName(target.path);
    const reverted = await undoUpload(context, id, previousVersion, {
      expectedHash: hash,
      confirmOverwrite: () => questions.confirmRestoreOverChange(dialogs, fileName),
    });
    if (!reverted) return;
    const message = 'Your edit is still on this device.';
    showToast({ tone: 'success', title: `Restored the earlier ${fileName}`, message });
  }

  async function checkHealth(id: string, replacement: Replacement, healthCheck: HealthCheck) {
    const status = await healthCheck.findFailure();
    // After an undo or another upload, this upload is no longer what the site runs.
    const baseHash = context.store.getRow(documentsTable, id)?.baseHash ?? replacement.hash;
    if (status === null || baseHash !== replacement.hash) return;
    if (!replacement.previousVersion) {
      const message = `It worked before this upload, and now answers with error ${status}.`;
      return showToast({ tone: 'error', title: 'Your site is showing an error', message });
    }
    const fileName = getBaseName(replacement.target.path);
    if (await questions.confirmRollback(dialogs, fileName, status)) {
      await revertUpload(id, replacement);
    }
  }

  async function uploadEdits(id: string) {
    const target = getRemoteTarget(context, getDocument(context, id));
    if (target) connections.forgetRefusal(target.bookmarkId);
    const result = await uploadDocument(context, id);
    if (result.outcome === 'copied') reportCopy(result.copy);
    if (result.outcome !== 'uploaded') return;
    const { replacement, healthCheck } = result;
    const undo = withErrorReport(() => revertUpload(id, replacement));
    showToast({
      tone: 'success',
      title: `Uploaded ${getBaseName(replacement.target.path)}`,
      action: replacement.previousVersion
        ? { label: 'Undo', onPress: () => void undo(id) }
        : undefined,
    });
    if (healthCheck) await checkHealth(id, replacement, healthCheck);
  }

  async function settleDraft(id: string) {
    if (!getDocument(context, id).hasDraft) return true;
    // A restored tab has no buffer to save until it is selected.
    await selectTab(context, id);
    const canUpload = getRemoteTarget(context, getDocument(context, id)) !== null;
    const choice = await questions.askAboutDraft(dialogs, getFileName(id), canUpload);
    if (choice === 'discard') await discardDraft(context, id);
    return choice === 'save' ? saveEdits(id) : choice === 'discard';
  }

  async function discardEdits(id: string) {
    if (!(await questions.confirmDiscard(dialogs, getFileName(id)))) return;
    const isLocal = getDocument(context, id).bookmarkId === null;
    await (isLocal ? discardDraft(context, id) : discardUnsentEdits(context, id));
  }

  async function chooseEncoding(id: string) {
    const currentEncoding = getDocumentState(context, id).buffer?.encoding;
    const encoding = await questions.askForEncoding(dialogs, currentEncoding);
    if (encoding === undefined || encoding === currentEncoding) return;
    if (await settleDraft(id)) await changeEncoding(context, id, encoding);
  }

  return {
    saveEdits: withErrorReport(saveEdits),
    uploadEdits: withErrorReport(uploadEdits),
    discardEdits: withErrorReport(discardEdits),
    chooseEncoding: withErrorReport(chooseEncoding),
    settleDraft: withErrorReport(settleDraft),
  };
}
