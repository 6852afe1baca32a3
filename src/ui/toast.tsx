import { setStringAsync } from 'expo-clipboard';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { TextButton } from './button';
import { playResultHaptic } from './haptics';
import { Icon } from './icon';
import { Text } from './text';
import { createStyles, FLOATING_SHADOW, radii, SCREEN_MARGIN } from './theme';

const TONES = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
  info: { icon: Info, color: 'accent' },
} as const;

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Keeps the header's buttons reachable while a toast shows. */
const HEADER_CLEARANCE = 56;

export interface ToastOptions {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(options: ToastOptions): void {
  const needsAttention = options.tone === 'error' || options.action !== undefined;
  if (options.tone !== 'info') playResultHaptic(options.tone === 'success');
  AccessibilityInfo.announceForAccessibility(options.title);
  Toast.show({
    type: 'app',
    props: options,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

/** Copies `text` and confirms with "`name` copied". */
export async function copyText(text: string, name: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (isCopied) showToast({ tone: 'success', title: `${name} copied` });
  else showToast({ tone: 'error', title: "Couldn't copy" });
}

function ToastCard({ tone, title, message, action }: ToastOptions) {
  const styles = useStyles();

  function runAction() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View style={styles.frame}>
      <View style={styles.card}>
        <Icon {...TONES[tone]} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="metadata" color="textSecondary" numberOfLines={4}>
              {message}
            </Text>
          )}
        </View>
        {action && <TextButton isStrong label={action.label} onPress={runAction} />}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) => isVisible && <ToastCard {...(props as ToastOptions)} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />;
}

const useStyles = createStyles((colors) => ({
  frame: { width: '100%', maxWidth: 480, paddingHorizontal: 12 },
  card: {
    minHeight: 52,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, paddingVertical: 10, paddingRight: 8, gap: 2 },
  title: { fontSize: 15 },
}));
