import { hasErrorCode, type EngineErrorCode } from '@engine';
import FolderX from 'lucide-react-native/icons/folder-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import { useVaultState } from '@/features/master-password';
import { useNavigator } from '@/features/navigation';
import { usePlatform } from '@/platform';
import { useAppStore, useRow } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { StateView, type ButtonProps, type StateViewProps } from '@/ui';

import { hasErrorReason } from './connection-error';
import { useConnectionLog } from './connection-log';
import { useConnections } from './connections-provider';
import { describeError, getSuggestedProtocol } from './describe-error';
import { PROTOCOLS } from './protocols';
import { getSessionKey } from './session-pool';

/** Errors that a wrong site setting can cause. */
const SETTING_ERROR_CODES: EngineErrorCode[] = [
  'host_not_found',
  'connection_refused',
  'timeout',
  'data_connection_failed',
  'tls_failed',
  'tls_unsupported',
  'protocol_mismatch',
  'identity_rejected',
  'not_found',
];

export function getErrorGlyph(error: unknown): Pick<Required<StateViewProps>, 'icon' | 'color'> {
  if (hasErrorCode(error, 'network_unreachable')) return { icon: WifiOff, color: 'warning' };
  if (hasErrorReason(error, 'login_cancelled')) return { icon: KeyRound, color: 'warning' };
  if (hasErrorCode(error, 'login_refused')) return { icon: KeyRound, color: 'danger' };
  if (hasErrorCode(error, 'not_found', 'permission_denied')) {
    return { icon: FolderX, color: 'danger' };
  }
  const isSecurityError = hasErrorCode(
    error,
    'identity_rejected',
    'tls_failed',
    'tls_mode_mismatch',
    'tls_required',
    'tls_unsupported',
  );
  return { icon: isSecurityError ? ShieldAlert : ServerOff, color: 'danger' };
}

/** Calls `onChange` when `value` differs from that of the previous render. */
function useOnChange(value: unknown, onChange: () => void) {
  const previousValue = useRef(value);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (previousValue.current === value) return;
    previousValue.current = value;
    handleChange();
  }, [value]);
}

interface ConnectionErrorViewProps {
  bookmarkId: string;
  error: unknown;
  /** Also runs by itself once the cause is gone: unlocked, back online, or the site was edited. */
  onRetry: () => void;
}

export function ConnectionErrorView({ bookmarkId, error, onRetry }: ConnectionErrorViewProps) {
  const store = useAppStore();
  const bookmark = useRow(bookmarksTable, bookmarkId);
  const connections = useConnections();
  const navigator = useNavigator();
  const showLog = useConnectionLog();
  const { isLocked } = useVaultState();
  const isConnected = useStore(usePlatform().connectivity, (state) => state.isConnected);

  useOnChange(bookmark && `${getSessionKey(bookmark)}${bookmark.startPath}`, () => {
    if (bookmark) onRetry();
  });
  useOnChange(isConnected && !isLocked, () => {
    const wasUnavailable =
      hasErrorReason(error, 'locked') || hasErrorCode(error, 'network_unreachable');
    if (isConnected && !isLocked && wasUnavailable) onRetry();
  });

  function retryConnection() {
    connections.forgetRefusal(bookmarkId);
    onRetry();
  }

  function getActions(): ButtonProps[] {
    if (!bookmark) return [{ label: 'Go back', onPress: () => navigator.goBack() }];
    const editSite = () => navigator.openSiteEditor(bookmarkId);
    const retry = { label: 'Retry', onPress: retryConnection };
    const log: ButtonProps = {
      label: 'Connection log',
      variant: 'link',
      onPress: () => showLog(bookmarkId),
    };
    const protocol = getSuggestedProtocol(error, bookmark.protocol);
    if (protocol) {
      const switchProtocol = () => store.updateRow(bookmarksTable, bookmarkId, { protocol });
      return [{ label: `Use ${PROTOCOLS[protocol].label}`, onPress: switchProtocol }, retry, log];
    }
    if (hasErrorReason(error, 'offline')) return [retry];
    if (hasErrorReason(error, 'login_cancelled')) return [{ ...retry, label: 'Log in' }];
    if (hasErrorCode(error, 'login_refused')) {
      return [{ label: 'Edit login', onPress: editSite }, retry, log];
    }
    if (hasErrorCode(error, ...SETTING_ERROR_CODES)) {
      return [retry, { label: 'Edit site', onPress: editSite }, log];
    }
    return [retry, log];
  }

  return (
    <StateView
      {...getErrorGlyph(error)}
      {...describeError(error, bookmark)}
      actions={getActions()}
    />
  );
}
