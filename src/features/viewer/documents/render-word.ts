import { renderAsync } from 'docx-preview';

import type { RenderPages } from './page-layout';

/** Word's bullets are private-use characters of Symbol and Wingdings, which phones do not have. */
const SYMBOL_BULLET_PATTERN = /[\uf000-\uf0ff]/g;

export const renderWord: RenderPages = async (content, container) => {
  const styleContainer = container.ownerDocument.createElement('div');
  container.ownerDocument.head.append(styleContainer);
  await renderAsync(content, container, styleContainer, {
    inWrapper: false,
    // An alternative chunk is a whole HTML page inside the document.
    renderAltChunks: false,
    // Unlike object URLs, data URLs need no release.
    useBase64URL: true,
  });
  for (const style of styleContainer.querySelectorAll('style')) {
    style.textContent = style.textContent.replace(SYMBOL_BULLET_PATTERN, '•');
  }
  return {};
};
