import { useImperativeHandle, useRef, type ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { FileSystem } from '../../file-system';
import type { PdfViewProps } from '../../viewers';

const FIT_WIDTH = 0;
const MAX_SCALE = 6;
/** Both native implementations report this text. */
const PASSWORD_ERROR_TEXT = 'Password required';

export function createPdfView(fileSystem: FileSystem): ComponentType<PdfViewProps> {
  // react-native-pdf percent-decodes `uri` in JavaScript. iOS then decodes the result again as a
  // path, and Android parses it as a URI, so a name with `%` or `:` needs a second encoding.
  function getSourceUri(path: string): string {
    const nativeSource =
      Platform.OS === 'ios' ? encodeURIComponent(path) : fileSystem.getFileUri(path);
    return encodeURIComponent(nativeSource);
  }

  return function PdfView({ ref, path, password, onPageChange, onError }: PdfViewProps) {
    const pdfRef = useRef<PdfRef>(null);
    useImperativeHandle(ref, () => ({
      showPage: (pageIndex) => pdfRef.current?.setPage(pageIndex + 1),
    }));
    return (
      <Pdf
        ref={pdfRef}
        source={{ uri: getSourceUri(path) }}
        password={password}
        fitPolicy={FIT_WIDTH}
        maxScale={MAX_SCALE}
        renderActivityIndicator={() => <></>}
        onLoadComplete={(pageCount) => onPageChange({ pageIndex: 0, pageCount })}
        onPageChanged={(page, pageCount) => onPageChange({ pageIndex: page - 1, pageCount })}
        onError={({ message }) =>
          onError(message.includes(PASSWORD_ERROR_TEXT) ? 'password' : 'damaged')
        }
        style={styles.pdf}
      />
    );
  };
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
