import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, shadows, sizes, spacing} from '../../Theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';

const TOAST_DURATION_MS = 3_000;
const ToastContext = createContext(null);

/** Returns `showToast(message, icon?)`. A failed request uses ErrorBanner instead. */
export const useToast = () => useContext(ToastContext);

/** Shows one short message above the tab bar or footer. */
export function ToastProvider({children}) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    (message, icon = 'check-circle') => setToast({message, icon}),
    [],
  );

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Row
          gap="sm"
          style={[
            styles.toast,
            {bottom: insets.bottom + sizes.tabBar + spacing.xl},
          ]}>
          <Icon name={toast.icon} color="accentLight" />
          <AppText color="textOnDark" style={styles.message}>
            {toast.message}
          </AppText>
        </Row>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: 14,
    borderRadius: radii.banner,
    backgroundColor: colors.primaryDark,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: {flex: 1},
});
