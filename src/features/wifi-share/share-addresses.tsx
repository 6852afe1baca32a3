import Copy from 'lucide-react-native/icons/copy';
import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { copyText, Icon, radii, SCREEN_MARGIN, Separator, Text, Touchable } from '@/ui';

// On a phone this library imports a CSS parser, which would be evaluated at startup.
const QRCode = lazy(() => import('react-native-qrcode-svg'));

const QR_CODE_SIZE = 132;

function AddressRow({ caption, label, url }: { caption: string; label: string; url: string }) {
  return (
    <Touchable
      label={label}
      accessibilityHint={url}
      feedback="highlight"
      onPress={() => void copyText(url, 'Address')}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="metadata" color="textSecondary">
          {caption}
        </Text>
        <Text variant="mono" style={styles.url}>
          {url}
        </Text>
      </View>
      <Icon icon={Copy} color="accent" />
    </Touchable>
  );
}

export function ShareAddresses({ httpUrl, ftpUrl }: { httpUrl: string; ftpUrl: string }) {
  return (
    <>
      <View accessible role="img" aria-label="QR code of the web address" style={styles.qrCode}>
        <Suspense fallback={<View style={styles.qrCodePlaceholder} />}>
          <QRCode value={httpUrl} size={QR_CODE_SIZE} />
        </Suspense>
      </View>
      <AddressRow caption="In a web browser" label="Copy web address" url={httpUrl} />
      <Separator inset={SCREEN_MARGIN} />
      <AddressRow
        caption="In an FTP client, with any user name"
        label="Copy FTP address"
        url={ftpUrl}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules on a light margin, in either theme.
  qrCode: {
    alignSelf: 'center',
    marginVertical: 6,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: '#FFFFFF',
  },
  qrCodePlaceholder: { width: QR_CODE_SIZE, height: QR_CODE_SIZE },
  row: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 2 },
  url: { fontSize: 15 },
});
