import { IS_DOM } from 'expo/dom';

/** No scripts, network, files, frames or forms. Pictures and fonts come from the document itself. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src blob: data:',
  'media-src blob: data:',
  'font-src blob: data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/**
 * Applies the policy to the web view's page, whose own script has already loaded. A DOM component
 * that is rendered inline has no page of its own.
 */
export function restrictPage({ isZoomable }: { isZoomable: boolean }): void {
  if (!IS_DOM) return;
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content = CONTENT_SECURITY_POLICY;
  document.head.append(policy);
  if (!isZoomable) return;
  const viewport = 'width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6';
  document.querySelector('meta[name=viewport]')?.setAttribute('content', viewport);
}
